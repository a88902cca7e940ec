import { holdStill, inSequence } from '../../dev/motion/motion';
import { flick } from '../../dev/motion/moves';
import { whip } from '../../dev/motion/strokes';
import { wait } from '../support/app';
import { find, startSession, swing, tap, type, whips } from '../support/player';
import { addBlock, dragBlock, openBuilder } from '../support/workouts';

async function buildReorderAndStart() {
  const phone = await openBuilder();
  type('Name', 'Three strokes');
  await addBlock('Forehand', '1', '5');
  await addBlock('Backhand', '2', '10');
  await addBlock('Serve', '3', '0');
  await dragBlock(1, 1);
  await tap('Save');
  await tap('Three strokes');
  await startSession('Start');
  return phone;
}

test('check 10: the coach calls each block of a built workout, in its new order', async () => {
  const phone = await buildReorderAndStart();

  await swing(phone, inSequence(whips(2), holdStill(10_000), whips(1), holdStill(5000), whips(3)));

  expect(phone.speech.started.filter((text) => /Go|complete/.test(text))).toEqual([
    'Backhands. Two. Go.',
    'Forehands. One. Go.',
    'Serves. Three. Go.',
    'Workout complete. Average fifty-nine.',
  ]);
});

test('check 10: a rest lasts as long as its block says', async () => {
  const phone = await buildReorderAndStart();
  await swing(phone, whip());

  phone.sensors.play(flick(20, 400));
  await wait(10_400);
  expect(find('Rest 1 s until the next block')).toBeVisible();

  await wait(300);
  expect(find('Forehands 0 of 1')).toBeVisible();
});
