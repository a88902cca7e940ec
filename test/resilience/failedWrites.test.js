import { screen } from '@testing-library/react-native';
import { holdStill, inSequence, repeated } from '../../dev/motion/motion';
import { flick } from '../../dev/motion/strokes';
import { DEMO } from '../../src/domain/access/allowance';
import { closeApp, launchApp, openApp } from '../support/app';
import {
  openTab,
  practise,
  recordReplay,
  startFreeHitting,
  startSession,
  storedCount,
  storedValue,
  swing,
  tap,
  whips,
} from '../support/player';
import { openOwnWorkout, repsBlock } from '../support/workouts';

const launch = (options) => () => launchApp({ demo: DEMO, ...options });

const ACTIVITIES = [
  {
    name: 'a session',
    swings: 2,
    prepare: launch(),
    perform: (phone) => practise(phone, whips(2), 'Free Hitting'),
  },
  {
    name: 'a workout',
    swings: 2,
    prepare: () => openOwnWorkout([repsBlock('forehand', 2)], { demo: DEMO }),
    async perform(phone) {
      await startSession('Start');
      await swing(
        phone,
        repeated(2, 1000, () => flick(20, 400)),
      );
      await tap('Done');
    },
  },
  {
    name: 'a capture',
    swings: 1,
    prepare: launch(),
    async perform(phone) {
      await recordReplay(phone);
      await tap('Back');
    },
  },
  {
    name: 'a purchase',
    isPro: true,
    prepare: launch(),
    async perform() {
      await tap('Left in your demo');
      await tap('Start free trial');
    },
  },
  {
    name: 'a restore',
    isPro: true,
    prepare: launch(),
    async perform(phone) {
      phone.billing.setMode('active');
      await openTab('Settings');
      await tap('Restore purchases');
    },
  },
];

const TOTALS = `
  SELECT (SELECT count(*) FROM swings) AS swings, (SELECT total(swingCount) FROM sessions) AS sessions,
         (SELECT total(swings) FROM days) AS days, (SELECT total(swings) FROM dayStrokes) AS strokes`;

/** Runs the activity once for each of its writes, with that write failing, and restarts after. */
async function outcomesOfEachFailure({ prepare, perform }) {
  const outcomes = [];
  for (let failing = 1; ; failing += 1) {
    const phone = await prepare();
    const writesBefore = phone.disk.writeCount();
    phone.disk.failWrite(failing);
    await perform(phone);
    if (phone.disk.writeCount() - writesBefore < failing) return outcomes;

    const wasTold = screen.queryByText(/Couldn’t save/) !== null;
    await closeApp();
    const savedAllowance = storedValue(phone, 'allowance');
    await openApp(phone);
    outcomes.push({
      wasTold,
      totals: Object.values(phone.sqlite.query(TOTALS)[0]),
      isPro: storedValue(phone, 'entitlement').isPro,
      keptCounters:
        JSON.stringify(storedValue(phone, 'allowance')) === JSON.stringify(savedAllowance),
    });
    await closeApp();
  }
}

test.each(ACTIVITIES)(
  'any one failed write in $name is told, and loses nothing',
  async (activity) => {
    const { swings = 0, isPro = false } = activity;
    const outcomes = await outcomesOfEachFailure(activity);

    expect(outcomes).not.toEqual([]);
    expect(outcomes).toEqual(
      outcomes.map(() => ({
        wasTold: true,
        totals: Array(4).fill(swings),
        isPro,
        keptCounters: true,
      })),
    );
  },
);

test('swings made on a full disk are saved once there is room again', async () => {
  const phone = await startFreeHitting();
  phone.disk.setFull(true);
  await swing(phone, whips(3));

  phone.disk.setFull(false);
  await tap('Stop');

  expect(storedCount(phone, 'swings')).toBe(3);
});

test('a session cut off by a crash ends at its last swing', async () => {
  const phone = await startFreeHitting();
  await swing(phone, inSequence(whips(2), holdStill(5000)));

  expect(phone.sqlite.query('SELECT endedAt AS at FROM sessions')).toEqual(
    phone.sqlite.query('SELECT max(at) AS at FROM swings'),
  );
});
