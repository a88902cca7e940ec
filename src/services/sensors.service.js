import { Accelerometer, Gyroscope } from 'expo-sensors';
import { GRAVITY_MPS2 } from '../domain/motion/samples';

// expo-sensors drops each event that comes within this time of the last, so asking for 10 ms can
// halve a 100 Hz stream. Asking for 4 gives 100 to 200 Hz.
const GYROSCOPE_INTERVAL_MS = 4;
const ACCELEROMETER_INTERVAL_MS = 8;

// Gyroscope chips span 250 to 4,000 degrees a second. Some phones report a range beyond that.
const PLAUSIBLE_RANGE_RAD_S = { min: 4, max: 70 };
const COMMON_RANGE_RAD_S = 34.9;

const subscribeTo =
  (sensor, intervalMs, unit = 1) =>
  (listener) => {
    sensor.setUpdateInterval(intervalMs);
    const subscription = sensor.addListener(({ x, y, z, timestamp }) =>
      listener({ tMs: timestamp * 1000, x: x * unit, y: y * unit, z: z * unit }),
    );
    return () => subscription.remove();
  };

/** Readings are in rad/s. */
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

/** Readings are in m/s², and point up when the phone is at rest. The library gives them in g. */
export const createAccelerometer = () => ({
  isAvailable: () => Accelerometer.isAvailableAsync(),
  subscribe: subscribeTo(Accelerometer, ACCELEROMETER_INTERVAL_MS, GRAVITY_MPS2),
});
