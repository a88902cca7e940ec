import { Box3, MathUtils, Vector3 } from 'three';
import { clamp, lerp } from '../math';
import { UP } from '../motion/vector';
import { SPORTS } from '../sports';
import { directionOf, onHittingSide, openingAnglesOf } from './openingAngles';
import { pointOnRacket } from './replayModel';
import { NECK_HEIGHT_M } from './stance';

export const FIELD_OF_VIEW_DEG = 42;

// A camera is `{ azimuth, elevation, distance }`. At azimuth 0 it is behind the player.
const VIEWS = {
  side: { azimuth: Math.PI / 2, elevation: 0.12 },
  behind: { azimuth: 0, elevation: 0.25 },
  above: { azimuth: 0, elevation: 1.5 },
  wide: { azimuth: 0.35, elevation: 0.55 },
};

const ELEVATION_LIMITS = [0.03, 1.5];
const DISTANCE_LIMITS_M = [1.3, 45];
// Room for the controls that float over the top and the foot of the picture.
const MARGIN = 1.2;
// An overhead's ring and peak marker are the top of the picture.
const ABOVE_CONTACT_M = 0.55;
// Any nearer, and the figure would hide a small stroke such as a dink.
const NEAREST_FRAMING_M = 3.2;
// The camera stays on the stroke until it is this many times as far as it opened.
const ON_STROKE_RATIO = 1.3;
const WIDEN_FROM_MS = 150;
const WIDEN_TO_MS = 1100;

const centreOf = (points) => new Box3().setFromPoints(points).getCenter(new Vector3());

/** The camera at `angles` that is just far enough away to show all the points. */
function framing(points, centre, angles, aspect) {
  const back = directionOf(angles);
  const right = new Vector3().crossVectors(UP, back).normalize();
  const up = back.clone().cross(right);
  const slope = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEG / 2)) / MARGIN;

  const distances = points.map((point) => {
    const offset = point.clone().sub(centre);
    return (
      offset.dot(back) +
      Math.max(Math.abs(offset.dot(right)) / aspect, Math.abs(offset.dot(up))) / slope
    );
  });
  return { ...angles, distance: Math.max(NEAREST_FRAMING_M, ...distances) };
}

export const orbited = (camera, { azimuth, elevation }) => ({
  ...camera,
  azimuth: camera.azimuth + azimuth,
  elevation: clamp(camera.elevation + elevation, ...ELEVATION_LIMITS),
});

export const zoomed = (camera, factor) => ({
  ...camera,
  distance: clamp(camera.distance / factor, ...DISTANCE_LIMITS_M),
});

/** The cameras for one replay, in a view `aspect` times as wide as it is high. */
export function createCameraRig(model, aspect) {
  const { stance, contact } = model;
  const stroke = [
    ...model.swingPoses.map((pose) => pointOnRacket(pose, SPORTS[model.sport].sweetSpotM + 0.25)),
    ...model.swingPoses.map((pose) => pose.hand),
    model.contactPoint.clone().addScaledVector(UP, ABOVE_CONTACT_M),
    new Vector3(0, 0, 0),
    new Vector3(0, NECK_HEIGHT_M + 0.4, 0),
  ].map((point) => point.clone().add(stance));
  const contactPoint = model.contactPoint.clone().add(stance);
  const shot = [...stroke, ...model.flight.steps.map(({ x, y, z }) => new Vector3(x, y, z))];
  const anglesOf = (name) => onHittingSide(VIEWS[name], model);

  const closeTarget = centreOf(stroke);
  // The near end of the court looms larger, so the middle of the picture lies toward it.
  const wideTarget = centreOf(shot).lerp(closeTarget, 0.35);

  const view = (name) => framing(stroke, closeTarget, anglesOf(name), aspect);
  const close = framing(stroke, closeTarget, openingAnglesOf(model), aspect);
  const wide = framing(shot, wideTarget, anglesOf('wide'), aspect);

  return {
    view,

    /** Close on the stroke, then widening to follow the ball. */
    following(tMs) {
      const share = MathUtils.smoothstep(tMs - contact.tMs, WIDEN_FROM_MS, WIDEN_TO_MS);
      const between = (part) => lerp(close[part], wide[part], share);
      return {
        azimuth: between('azimuth'),
        elevation: between('elevation'),
        distance: between('distance'),
      };
    },

    // The target slides with the distance, so that zooming in always ends at contact.
    placementOf(camera) {
      const nearM = Math.min(ON_STROKE_RATIO * close.distance, wide.distance - 1);
      const shareOf = (fromM, toM) =>
        clamp(MathUtils.inverseLerp(fromM, toM, camera.distance), 0, 1);
      const target = closeTarget
        .clone()
        .lerp(wideTarget, shareOf(nearM, wide.distance))
        .lerp(contactPoint, shareOf(NEAREST_FRAMING_M, DISTANCE_LIMITS_M[0]));
      return { target, position: directionOf(camera).multiplyScalar(camera.distance).add(target) };
    },
  };
}
