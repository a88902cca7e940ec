import { createVoice } from '../../src/session/voice';
import { createPhone } from '../fakes/phone.fake';
import { advanceTime, freezeTimeAt } from '../support/time';

// The fake takes 65 ms a letter, so this call lasts 1.3 s.
const CALL = { text: 'Forehands. Six. Go.', kind: 'call' };
const COUNT = { text: 'One', kind: 'count' };

async function warmVoice(engineState = 'working') {
  freezeTimeAt('2027-03-10 10:00');
  const { services, speech } = createPhone();
  speech.engine.state = engineState;
  const voice = createVoice(services, () => {});
  voice.warmUp();
  await advanceTime(0);
  return { voice, speech };
}

test.each([
  [100, [CALL.text]],
  [900, [CALL.text, COUNT.text]],
])('a count that comes %i ms into a call leaves %j spoken', async (afterMs, spoken) => {
  const { voice, speech } = await warmVoice();
  voice.say(CALL);
  await advanceTime(afterMs);

  voice.say(COUNT);
  await advanceTime(3000);

  expect(speech.started).toEqual(spoken);
});

test('a call cuts off a note', async () => {
  const { voice, speech } = await warmVoice();
  voice.say({ text: 'Rest fifteen.', kind: 'note' });

  voice.say(CALL);

  expect(speech.cut).toEqual(['Rest fifteen.']);
});

test('one lost utterance does not silence the next', async () => {
  const { voice, speech } = await warmVoice('silent');
  voice.say(CALL);
  await advanceTime(2000);

  speech.engine.state = 'working';
  voice.say(COUNT);
  await advanceTime(500);

  expect(speech.started).toEqual([COUNT.text]);
});

test('an engine that starts late still gets the call, but not the counts since', async () => {
  const { voice, speech } = await warmVoice('late');
  voice.say(CALL);
  voice.say(COUNT);

  await advanceTime(4000);
  await advanceTime(3000);

  expect(speech.started).toEqual([CALL.text]);
});

test('a count lets the one before it finish', async () => {
  const { voice, speech } = await warmVoice();
  voice.say({ text: 'Two more', kind: 'count' });

  voice.say({ text: 'Last one', kind: 'count' });
  await advanceTime(2000);

  expect(speech.started).toEqual(['Two more', 'Last one']);
});
