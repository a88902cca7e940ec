import { screen } from '@testing-library/react-native';
import { Vector3 } from 'three';
import { ReplayStage } from '../../src/components/Replays/ReplayStage';
import { buildReplayScene } from '../../src/components/Replays/scene/replayScene';

/** The scene that the open viewer draws. Jest has no GL, so it is built here from the same models. */
export function sceneOnShow() {
  const { model, other } = screen.UNSAFE_getByType(ReplayStage).props;
  const { root, show } = buildReplayScene(model, other);

  function placeAt(name, tMs) {
    show(tMs);
    return root.getObjectByName(name).getWorldPosition(new Vector3());
  }
  return { model, root, placeAt };
}
