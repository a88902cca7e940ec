import { sum } from '../domain/math';

const STILL_POSE_MS = 400;

/**
 * Waits for the phone to be held still, then gives the direction of "up" in the phone's own axes.
 * Returns the function that stops watching.
 */
export function watchForStillPose({ accelerometer }, session, onStill) {
  let readings = [];

  return accelerometer.subscribe((reading) => {
    readings = [...readings, reading].filter(
      ({ tMs }) => reading.tMs - tMs <= session.stillForMs(),
    );
    if (reading.tMs - readings[0].tMs < STILL_POSE_MS) return;

    const meanOf = (axis) => sum(readings.map((each) => each[axis])) / readings.length;
    onStill({ x: meanOf('x'), y: meanOf('y'), z: meanOf('z') });
  });
}
