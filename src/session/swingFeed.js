import { isOutOfPlay } from '../domain/motion/grip';
import { createSensorWatch } from '../domain/motion/sensorWatch';
import { createTracker } from '../domain/motion/tracker';
import { createSwingDetector } from '../domain/swing/detector';

/** Both sensors, through the tracker and the detector, to the `onHit` and `onStroke` it is given. */
export function createSwingFeed({ accelerometer, clock, gyroscope }, detectorOptions) {
  const rangeRadS = gyroscope.rangeRadS();
  let subscriptions = [];
  let gyroscopeWatch;
  let accelerometerWatch;
  let tracker;
  let detector;
  let clockOffsetMs;
  let pick = null;

  function startAfresh() {
    detector?.settle();
    tracker = createTracker(rangeRadS);
    detector = createSwingDetector({ ...detectorOptions, tracker, rangeRadS });
    detector.expect(pick);
    clockOffsetMs = Infinity;
  }

  const faultAt = (nowMs) => gyroscopeWatch.faultAt(nowMs) ?? accelerometerWatch.faultAt(nowMs);

  const checkedBy = (watch, onReading) => (reading) => {
    const nowMs = clock.steadyMs();
    const verdict = watch.check(reading, nowMs);
    if (verdict === 'jumped') startAfresh();
    if (verdict !== 'bad') onReading(reading, nowMs);
  };

  function onTurn(turn, nowMs) {
    // Readings can arrive late but never early, so the smallest offset is the truest.
    clockOffsetMs = Math.min(clockOffsetMs, nowMs - turn.tMs);
    tracker.addTurn(turn);
    if (!faultAt(nowMs) && tracker.isFollowingAt(turn.tMs)) detector.push(turn);
  }

  const isListening = () => subscriptions.length > 0;

  /** "stalled", "slow" or null. */
  const fault = () => (isListening() ? faultAt(clock.steadyMs()) : null);

  return {
    fault,
    steadyMsOf: (tMs) => tMs + clockOffsetMs,
    settle: () => detector?.settle(),

    listen() {
      if (isListening()) return;
      startAfresh();
      gyroscopeWatch = createSensorWatch();
      accelerometerWatch = createSensorWatch();
      subscriptions = [
        accelerometer.subscribe(
          checkedBy(accelerometerWatch, (reading) => tracker.addAcceleration(reading)),
        ),
        gyroscope.subscribe(checkedBy(gyroscopeWatch, onTurn)),
      ];
    },

    stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      detector = null;
    },

    expect(nextPick) {
      pick = nextPick;
      detector?.expect(pick);
    },

    /** A gripping hand touches the screen all the time, so controls ask this before they act. */
    acceptsTouch: () =>
      !isListening() ||
      fault() === 'stalled' ||
      isOutOfPlay({ stillForMs: tracker.stillForMs(), up: tracker.up() }),
  };
}
