import { Callout } from '../Callout';

const WARNINGS = {
  stalled: {
    title: 'The motion sensor has stopped',
    message: 'Close Thwock fully and open it again. This can happen after the clock is set back.',
  },
  slow: {
    title: 'The motion sensor is very slow',
    message: 'Swings may be missed. Switch off battery saver and close other apps.',
  },
};

export const SensorWarning = ({ health }) =>
  health === 'ok' ? null : <Callout isProblem {...WARNINGS[health]} />;
