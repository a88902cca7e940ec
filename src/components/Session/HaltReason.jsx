import { PATIENCE_SEC } from '../../reducers/capture.reducer';
import { Callout } from '../Callout';

const REASONS = {
  stalled: {
    isProblem: true,
    title: 'The motion sensor has stopped',
    message:
      'Nothing counts until it works. If it stays silent, close Thwock fully and open it again.',
  },
  slow: {
    isProblem: true,
    title: 'The motion sensor is very slow',
    message: 'Nothing counts until it keeps up. Switch off battery saver and close other apps.',
  },
  idle: {
    icon: 'sleep',
    title: 'No swings for two minutes',
    message: 'Resume when you’re ready.',
  },
  noStroke: {
    isProblem: true,
    title: `No stroke in ${PATIENCE_SEC} seconds`,
    message: 'Nothing was saved. Swing once you hear “Ready”.',
  },
};

/** Why a run has halted by itself. */
export const HaltReason = ({ run }) =>
  REASONS[run.reason] ? <Callout {...REASONS[run.reason]} /> : null;
