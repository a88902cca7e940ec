import { whip } from '../../../dev/motion/strokes';
import { DAY_MS } from '../../../src/domain/progress/dates';
import { planWorkoutsOf } from '../../../src/domain/workout/plan';
import { closeApp, launchApp, launchPro, NO_DEMO, openApp, restartApp } from '../../support/app';
import { openWorkout, playThrough } from '../../support/coach';
import { find, openTab, swing, tap } from '../../support/player';

async function openPlan() {
  await openTab('Workouts');
  await tap('Four-week plan');
}

async function beginPlanAsPro() {
  const phone = await launchPro();
  await openPlan();
  await tap('Begin the plan');
  return phone;
}

/** Plays sessions from the first, a little faster each time and `daysApart`, with the app closed. */
async function playSessions(phone, count, daysApart) {
  const [{ id }] = phone.sqlite.query('SELECT id FROM plans');
  await closeApp();
  for (const [index, workout] of planWorkoutsOf('tennis', id).slice(0, count).entries()) {
    await playThrough(await openWorkout(workout, { phone }), { peakAngVel: 18 + index / 4 });
    jest.setSystemTime(Date.now() + daysApart * DAY_MS);
  }
  await openApp(phone);
}

test('a whole plan ends with its first test against its last', async () => {
  await playSessions(await beginPlanAsPro(), 12, 2);

  await openPlan();

  expect(find('Forehand: first test 59, last test 66, change +7')).toBeVisible();
});

test('Home starts the next session in one tap', async () => {
  const phone = await beginPlanAsPro();
  await restartApp(phone);

  await tap('Session 1 of 12 · 6 min · Start');

  expect(phone.speech.started).toEqual([
    expect.stringMatching(/^Plan session one\. Six minutes\./),
  ]);
});

test('a month away loses nothing', async () => {
  await playSessions(await beginPlanAsPro(), 1, 30);

  expect(find(/^Session 2 of 12/)).toBeVisible();
});

test('on the day of a session, a rest is suggested', async () => {
  await playSessions(await beginPlanAsPro(), 1, 0);

  expect(find('Best after a day’s rest')).toBeVisible();
});

test('a session that was ended early is still the next one', async () => {
  const phone = await beginPlanAsPro();
  await tap(/^Session 1 of 12/);
  await tap('Start');
  await tap('Skip');
  await swing(phone, whip());

  await tap('End');
  await tap('Done');

  expect(find(/^Session 1 of 12/)).toBeVisible();
});

test('a plan that is left begins again from session 1', async () => {
  await playSessions(await beginPlanAsPro(), 1, 1);
  await openPlan();

  await tap('Leave the plan');
  await tap('Leave');
  await tap('Begin the plan');

  expect(find(/^Session 1 of 12/)).toBeVisible();
});

test('after the demo, beginning the plan leads to the paywall', async () => {
  await launchApp({ demo: NO_DEMO });
  await openPlan();

  await tap('Begin the plan');

  expect(find('Start free trial')).toBeVisible();
});
