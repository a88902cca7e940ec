import { holdStill, inSequence } from '../../dev/motion/motion';
import { parseRecording } from '../../dev/motion/recording';
import { rally, whip } from '../../dev/motion/strokes';
import { createSensorTape } from '../../dev/sensorTape';
import { swingsIn } from '../../scripts/recordings/headlessSession';
import { MINUTE_MS } from '../../src/domain/progress/dates';
import { setUpPhone } from '../support/app';
import { advanceTime } from '../support/time';

test('the tape saves the last minute as a recording that counts the same swings', async () => {
  const phone = await setUpPhone();
  const tape = createSensorTape(phone.services);
  Object.values(tape.sensors).forEach((sensor) => sensor.subscribe(() => {}));
  phone.sensors.play(inSequence(whip('serve'), holdStill(MINUTE_MS), rally(2)));
  await advanceTime(70_000);

  const recording = parseRecording(String(phone.pickers.folder.get(await tape.save())));

  expect(await swingsIn(recording)).toMatchObject([{ stroke: 'forehand' }, { stroke: 'backhand' }]);
});
