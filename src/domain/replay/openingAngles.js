import { Vector3 } from 'three';
import { SPORTS } from '../sports';
import { pointOnRacket } from './replayModel';

// In order of preference: over the shoulder with the net in view, from beside, and from side on.
const CANDIDATES = [
  { azimuth: 0.55, elevation: 0.4 },
  { azimuth: 1.15, elevation: 0.3 },
  { azimuth: 1.5, elevation: 0.45 },
];

const GOOD_ENOUGH_SHARE = 0.6;

/** From the target toward a camera at these angles. At azimuth 0 it is behind the player. */
export const directionOf = ({ azimuth, elevation }) =>
  new Vector3().setFromSphericalCoords(1, Math.PI / 2 - elevation, azimuth);

export const onHittingSide = (angles, { build }) => ({
  ...angles,
  azimuth: angles.azimuth * build.side,
});

/** Where a replay opens: the first place from which the swing's arc is not seen edge on. */
export function openingAnglesOf(model) {
  const arc = model.swingPoses.map((pose) => pointOnRacket(pose, SPORTS[model.sport].sweetSpotM));
  const arcNormal = new Vector3();
  arc.forEach((point, index) =>
    arcNormal.add(
      arc
        .at(index - 1)
        .clone()
        .cross(point),
    ),
  );

  const candidates = CANDIDATES.map((angles) => onHittingSide(angles, model));
  const areas = candidates.map((angles) => Math.abs(directionOf(angles).dot(arcNormal)));
  return candidates[areas.findIndex((area) => area >= GOOD_ENOUGH_SHARE * Math.max(...areas))];
}
