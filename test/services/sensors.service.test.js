import { Gyroscope } from 'expo-sensors';
import { createGyroscope } from '../../src/services/sensors.service';

jest.mock('expo-sensors', () => ({
  Gyroscope: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

test('a sample’s time is the sensor’s own, in milliseconds', () => {
  Gyroscope.addListener.mockImplementation((listener) =>
    listener({ x: 1, y: 2, z: 3, timestamp: 86_400.25 }),
  );
  const listener = jest.fn();

  createGyroscope(null).subscribe(listener);

  expect(listener).toHaveBeenCalledWith({ tMs: 86_400_250, x: 1, y: 2, z: 3 });
});

test.each([
  [17.453, 17.453],
  [2000, 34.9],
  [0, 34.9],
  [null, 34.9],
])('a reported range of %s is taken as %d rad/s', (reported, rangeRadS) => {
  expect(createGyroscope({ getRangeRadS: () => reported }).rangeRadS()).toBe(rangeRadS);
});
