import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { memo, useEffect, useState } from 'react';
import { FIELD_OF_VIEW_DEG } from '../../domain/replay/camera';
import { colors } from '../../theme';
import { buildReplayScene } from './scene/replayScene';

// A phone's depth buffer has 16 bits, so the range is kept short.
const CAMERA = { fov: FIELD_OF_VIEW_DEG, near: 0.5, far: 100 };

function Scene({ model, other, playback }) {
  const [replayScene] = useState(() => buildReplayScene(model, other));
  const scene = useThree((state) => state.scene);
  const invalidate = useThree((state) => state.invalidate);
  const { advance, onMove, placement, timeMs } = playback.getState();

  useEffect(() => {
    scene.add(replayScene.root);
    invalidate();
    return replayScene.dispose;
  }, [scene, replayScene, invalidate]);

  // Frames are drawn on demand: each move of the playhead or the camera asks for one.
  useEffect(() => onMove(() => invalidate()), [onMove, invalidate]);

  useFrame(({ camera }, seconds) => {
    advance(seconds * 1000);
    replayScene.show(timeMs());
    const { position, target } = placement();
    camera.position.copy(position);
    camera.lookAt(target);
  });

  return null;
}

export const ReplayCanvas = memo(function ReplayCanvas(props) {
  return (
    // The canvas lays a view over itself that would take the touches meant for our gestures.
    <Canvas
      flat
      frameloop="demand"
      camera={CAMERA}
      pointerEvents="none"
      onCreated={({ gl }) => gl.setClearColor(colors.charcoal)}
    >
      <Scene {...props} />
    </Canvas>
  );
});
