import { holdStill, inSequence, samplesOf } from '../../dev/motion/motion';
import { swingsIn } from '../../scripts/recordings/headlessSession';

/** The samples of `motion`, with a second's stillness before it and three after. */
export const samplesAround = (motion, sensor) =>
  samplesOf(
    { ...inSequence(holdStill(1000), motion, holdStill(3000)), startUp: motion.startUp },
    sensor,
  );

/** The swings that Free Hitting counts in `motion`. */
export const swingsOf = (motion, { pick, rateHz, rangeRadS, ...settings } = {}) =>
  swingsIn(samplesAround(motion, { rateHz }), { pick, rangeRadS, settings });
