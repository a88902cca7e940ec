import { Accelerometer, Gyroscope } from 'expo-sensors';
import { createAccelerometer, createGyroscope } from '../../src/services/sensors.service';

jest.mock('expo-sensors', () => ({
  Gyroscope: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

test('a sample’s time is the sensor’s own, in milliseconds', () => {
  Gyroscope.addListener.mockImplementation((listener) =>
    listener({ x: 1, y: 2, z: 3, timestamp: 86_400.25 }),
  );
  const listener = jest.fn();

  createGyroscope(null).subscribe(listener);

  expect(listener).toHaveBeenCalledWith({ tMs: 86_400_250, x: 1, y: 2, z: 3 });
});

test('the accelerometer’s g become m/s²', () => {
  Accelerometer.addListener.mockImplementation((listener) =>
    listener({ x: 0, y: 2, z: 1, timestamp: 1 }),
  );
  const listener = jest.fn();

  createAccelerometer().subscribe(listener);

  expect(listener).toHaveBeenCalledWith({ tMs: 1000, x: 0, y: 19.62, z: 9.81 });
});

test.each([
  [17.453, 17.453],
  [2000, 34.9],
  [0, 34.9],
  [null, 34.9],
])('a reported range of %s is taken as %d rad/s', (reported, rangeRadS) => {
  expect(createGyroscope({ getRangeRadS: () => reported }).rangeRadS()).toBe(rangeRadS);
});
