const READ_STILL_MS = 300;
const ANY_POSE_STILL_MS = 1500;

// The screen tilts toward the ceiling, and the phone is neither on its side nor upside down.
const isHeldUpToRead = (up) => up.z > 0.15 && Math.abs(up.x) < 0.5 && up.y > -0.25;

/** Whether a touch can be meant. A player who waits for the next ball is still too, but briefly. */
export const isOutOfPlay = ({ stillForMs, up }) =>
  stillForMs >= ANY_POSE_STILL_MS || (stillForMs >= READ_STILL_MS && isHeldUpToRead(up));
