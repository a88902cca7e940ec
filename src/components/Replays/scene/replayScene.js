import { DirectionalLight, HemisphereLight, Mesh } from 'three';
import { poseAtTime } from '../../../domain/replay/replayModel';
import { colors } from '../../../theme/colors';
import { buildBall } from './ball';
import { buildCourt } from './court';
import { buildFigure } from './figure';
import { groupOf, named, placeAtPose, solid } from './parts';
import { buildRacket, outlineGeometryOf } from './racket';
import { buildRibbon, buildSwingTrace } from './swingTrace';

function buildPlayer(model) {
  const racket = named('racket', buildRacket(model.sport));
  const figure = buildFigure(model);
  const object = groupOf(buildSwingTrace(model), racket, figure.object);
  object.position.copy(model.stance);

  function show(tMs) {
    const pose = poseAtTime(model, tMs);
    placeAtPose(racket, pose);
    figure.show(pose);
  }
  return { object, show };
}

/** The other stroke's racket and ribbon in grey, meeting the ball where and when `model`'s does. */
function buildOther(other, model) {
  const racket = named(
    'other racket',
    new Mesh(outlineGeometryOf(other.sport, 0.012), solid(colors.silver)),
  );
  const object = groupOf(
    buildRibbon(other, () => colors.silver, 0.45),
    racket,
  );
  object.position.copy(model.stance).add(model.contactPoint).sub(other.contactPoint);

  const show = (tMs) =>
    placeAtPose(racket, poseAtTime(other, tMs - model.contact.tMs + other.contact.tMs));
  return { object, show };
}

/** Builds every geometry once. Showing a moment only moves things. */
export function buildReplayScene(model, other) {
  const parts = [
    buildPlayer(model),
    buildBall(model),
    ...(other ? [buildOther(other, model)] : []),
  ];
  const sun = new DirectionalLight(colors.white, 1.6);
  sun.position.set(2 * model.build.side, 5, 4);

  const root = groupOf(
    new HemisphereLight(colors.white, colors.grey, 1.8),
    sun,
    buildCourt(model.sport),
    ...parts.map((part) => part.object),
  );

  return {
    root,
    show: (tMs) => parts.forEach((part) => part.show(tMs)),

    dispose() {
      root.traverse((object) => {
        object.geometry?.dispose();
        [object.material ?? []].flat().forEach((material) => material.dispose());
        if (object.isInstancedMesh) object.dispose();
      });
    },
  };
}
