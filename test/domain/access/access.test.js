import { accessFor, settingsInForce } from '../../../src/domain/access/access';
import { DEMO } from '../../../src/domain/access/allowance';
import { NO_PRO } from '../../../src/domain/access/entitlement';
import { DAY_MS } from '../../../src/domain/progress/dates';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';

const SPENT = { swingsLeft: 0, workoutsLeft: 0, replaysLeft: 0 };
const EXPIRES_AT = Date.parse('2027-03-10T10:00Z');

const demoAccess = (counters) =>
  accessFor({ allowance: { ...SPENT, ...counters }, entitlement: NO_PRO, now: 0 });
const proAccess = (now) =>
  accessFor({ allowance: SPENT, entitlement: { isPro: true, expiresAt: EXPIRES_AT }, now });
const openIn = (access) => Object.keys(access).filter((feature) => access[feature]);

test('cached Pro holds to the last moment of its three days’ grace', () => {
  expect(Object.values(proAccess(EXPIRES_AT + 3 * DAY_MS))).not.toContain(false);
});

test('a moment after the grace, only Rally is open', () => {
  expect(openIn(proAccess(EXPIRES_AT + 3 * DAY_MS + 1))).toEqual(['rally']);
});

test.each([
  ['swingsLeft', ['freeHitting']],
  ['workoutsLeft', ['workouts']],
  ['replaysLeft', ['capture']],
])('%s at zero locks only %s', (counter, locked) => {
  const open = openIn(demoAccess({ ...DEMO, [counter]: 0 }));
  expect(openIn(demoAccess(DEMO)).filter((feature) => !open.includes(feature))).toEqual(locked);
});

test('the other Pro features stay open while any counter is left', () => {
  expect(demoAccess({ replaysLeft: 1 })).toMatchObject({
    speeds: true,
    builder: true,
    graphs: true,
    sounds: true,
  });
});

test.each([
  [5, 10],
  [20, 20],
  [39, 30],
  [500, 40],
])('without Pro, a goal of %i acts as %i', (goalSwings, preset) => {
  expect(settingsInForce({ goalSwings }, demoAccess()).goalSwings).toBe(preset);
});

test('without Pro, the defaults stand in for Pro settings', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    sensitivity: 1.3,
    soundId: 'wood',
    shuffle: true,
    dynamicHit: true,
  };
  expect(settingsInForce(settings, demoAccess())).toEqual(DEFAULT_SETTINGS);
});
