import { BigReadout } from './BigReadout';

export const Countdown = ({ secondsLeft }) => (
  <BigReadout heading="Take your grip" value={secondsLeft} isLit />
);
