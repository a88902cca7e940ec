import { DirectionalLight, HemisphereLight } from 'three';
import { poseAtTime } from '../../../domain/replay/replayModel';
import { colors } from '../../../theme/colors';
import { buildBall } from './ball';
import { buildCourt } from './court';
import { buildFigure } from './figure';
import { groupOf, placeAtPose } from './parts';
import { buildRacket } from './racket';
import { buildSwingTrace } from './swingTrace';

/** Builds every geometry once. Showing a moment only moves things. */
export function buildReplayScene(model) {
  const racket = buildRacket(model.sport);
  const figure = buildFigure(model);
  const ball = buildBall(model);
  const sun = new DirectionalLight(colors.white, 1.6);
  sun.position.set(2 * model.side, 5, 4);

  const root = groupOf(
    new HemisphereLight(colors.white, colors.grey, 1.8),
    sun,
    buildCourt(model.sport),
    buildSwingTrace(model),
    racket,
    figure.object,
    ball.object,
  );

  return {
    root,

    show(tMs) {
      const pose = poseAtTime(model, tMs);
      placeAtPose(racket, pose);
      figure.show(pose);
      ball.show(tMs);
    },

    dispose() {
      root.traverse((object) => {
        object.geometry?.dispose();
        [object.material ?? []].flat().forEach((material) => material.dispose());
        if (object.isInstancedMesh) object.dispose();
      });
    },
  };
}
