import { Accelerometer, Gyroscope } from 'expo-sensors';

// expo-sensors drops each event that comes within this time of the last, so asking for 10 ms can
// halve a 100 Hz stream. Asking for 4 gives 100 to 200 Hz.
const GYROSCOPE_INTERVAL_MS = 4;
const ACCELEROMETER_INTERVAL_MS = 16;

// Gyroscope chips span 250 to 4,000 degrees a second. Some phones report a range beyond that.
const PLAUSIBLE_RANGE_RAD_S = { min: 4, max: 70 };
const COMMON_RANGE_RAD_S = 34.9;

const subscribeTo = (sensor, intervalMs) => (listener) => {
  sensor.setUpdateInterval(intervalMs);
  const subscription = sensor.addListener(({ x, y, z, timestamp }) =>
    listener({ tMs: timestamp * 1000, x, y, z }),
  );
  return () => subscription.remove();
};

/** Samples are in rad/s. */
export const createGyroscope = (rangeModule) => ({
  isAvailable: () => Gyroscope.isAvailableAsync(),
  subscribe: subscribeTo(Gyroscope, GYROSCOPE_INTERVAL_MS),

  rangeRadS() {
    const reported = rangeModule?.getRangeRadS();
    const isPlausible =
      reported >= PLAUSIBLE_RANGE_RAD_S.min && reported <= PLAUSIBLE_RANGE_RAD_S.max;
    return isPlausible ? reported : COMMON_RANGE_RAD_S;
  },
});

/** Samples are in g, and point up when the phone is at rest. */
export const createAccelerometer = () => ({
  subscribe: subscribeTo(Accelerometer, ACCELEROMETER_INTERVAL_MS),
});
