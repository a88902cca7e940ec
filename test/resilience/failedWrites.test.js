import { screen } from '@testing-library/react-native';
import { holdStill, inSequence, repeated } from '../../dev/motion/motion';
import { flick } from '../../dev/motion/moves';
import { DEMO } from '../../src/domain/access/allowance';
import { closeApp, launchApp, restartApp, wait } from '../support/app';
import {
  fillDisk,
  find,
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
import { expectWarnings } from '../support/warnings';
import { openOwnWorkout, repsBlock } from '../support/workouts';

const launch = (options) => () => launchApp({ demo: DEMO, ...options });

const ACTIVITIES = [
  {
    name: 'a session',
    left: { swingsLeft: 8 },
    swings: 2,
    prepare: launch(),
    perform: (phone) => practise(phone, whips(2), 'Free Hitting'),
  },
  {
    name: 'a workout',
    left: { workoutsLeft: 0 },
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
    left: { replaysLeft: 4 },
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

    const wasReported = phone.seen.reported.length === 1;
    await wait(2000);
    phone.billing.setMode('offline');
    await restartApp(phone);
    outcomes.push({
      wasReported,
      totals: Object.values(phone.sqlite.query(TOTALS)[0]),
      isPro: storedValue(phone, 'entitlement').isPro,
      allowance: storedValue(phone, 'allowance'),
    });
    await closeApp();
  }
}

test.each(ACTIVITIES)(
  'any one failed write in $name is reported, and loses nothing',
  async (activity) => {
    const { swings = 0, isPro = false, left } = activity;
    expectWarnings(/disk is full/);
    const outcomes = await outcomesOfEachFailure(activity);

    expect(outcomes).not.toEqual([]);
    expect(outcomes).toMatchObject(
      outcomes.map(() => ({
        wasReported: true,
        totals: Array(4).fill(swings),
        isPro,
        allowance: { ...DEMO, ...left },
      })),
    );
  },
);

test('swings made on a full disk are saved once there is room, even after the session', async () => {
  const phone = await launchApp();
  fillDisk(phone);
  await practise(phone, whips(3));

  phone.disk.setFull(false);
  await wait(2000);

  expect(storedCount(phone, 'swings')).toBe(3);
});

test('a session cut off by a crash ends at its last swing', async () => {
  const phone = await startFreeHitting();
  await swing(phone, inSequence(whips(2), holdStill(5000)));

  expect(phone.sqlite.query('SELECT endedAt AS at FROM sessions')).toEqual(
    phone.sqlite.query('SELECT max(at) AS at FROM swings'),
  );
});

describe('while swings are unsaved', () => {
  const NOTICE = 'Couldn’t save your latest swings yet. Your phone’s storage is full.';

  async function practiseOnFullDisk() {
    const phone = await launchApp();
    fillDisk(phone);
    await practise(phone, whips(3));
    await wait(20_000);
    return phone;
  }

  test('the app keeps saying so', async () => {
    await practiseOnFullDisk();

    expect(find(NOTICE)).toBeVisible();
  });

  test('one crash report is sent', async () => {
    expect((await practiseOnFullDisk()).seen.reported).toHaveLength(1);
  });

  test('the notice ends when they are saved', async () => {
    (await practiseOnFullDisk()).disk.setFull(false);

    await wait(2500);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
