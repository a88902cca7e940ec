import { COUNTDOWN_SEC } from '../../constants/session.constants';
import { BigReadout } from './BigReadout';

export const Countdown = ({ run }) => (
  <BigReadout heading="Take your grip" value={run.secondsLeft ?? COUNTDOWN_SEC} isLit />
);
