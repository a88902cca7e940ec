import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { launchApp, wait } from '../support/app';
import { find, openTab, startSession, tap } from '../support/player';

// What a player stored with a release must open in every later one. Never edit a fixture: add a
// folder for each new format, with the same practice in it.
function launchWith(format, store = 'offline') {
  const read = (name) => readFileSync(`test/fixtures/${format}/${name}`);
  return launchApp({
    at: '2027-03-11 12:00',
    store,
    databaseFile: read('thwock.db'),
    saved: JSON.parse(read('storage.json')),
  });
}

const FORMATS = readdirSync('test/fixtures').filter((name) => name.startsWith('format-'));

test.each([
  ['format-1', 'Lob test', /^The face was .+ The path is estimated/],
  ['format-3', 'Own path', /^You swung up at 2\d°/],
])('in %s, the replay "%s" reads %s', async (format, name, reading) => {
  await launchWith(format);
  await openTab('Replays');

  await tap(name);

  expect(find(reading)).toBeVisible();
});

describe.each(FORMATS)('data in %s', (format) => {
  const launch = (store) => launchWith(format, store);

  test('keeps today’s ring and Pro', async () => {
    await launch();
    expect(find('Today: 4 of 30 swings')).toBeVisible();
    expect(find('Pro')).toBeVisible();
  });

  test('keeps the demo counters', async () => {
    await launch('expired');
    await tap('Pro has ended');
    for (const left of ['7 Free Hitting swings', '1 workout', '4 Shot Analysis replays']) {
      expect(find(left)).toBeVisible();
    }
  });

  test('keeps the totals and records', async () => {
    await launch();
    await openTab('Stats');
    for (const figure of [
      'Swings: 7',
      'Sessions: 3',
      'Workout: 1',
      'Longest streak: 2 days',
      '≥ 57 mph',
    ]) {
      expect(find(figure)).toBeVisible();
    }
  });

  test('opens its starred replay', async () => {
    await launch();
    await openTab('Replays');
    await tap('Starred');
    await tap('Lob test');
    expect(find('Ball (est.): 21 mph')).toBeVisible();
  });

  test('keeps the player’s workout', async () => {
    await launch();
    await openTab('Workouts');
    await tap('Tennis');
    await tap('Sunday drill');
    expect(find('2 reps · rest 5 s')).toBeVisible();
  });

  test('runs the player’s workout', async () => {
    const phone = await launch();
    await tap('Tennis');
    await openTab('Workouts');
    await tap('Sunday drill');

    await startSession('Start');
    await wait(1000);

    expect(phone.speech.started.at(-1)).toBe('Backhands. Two. Go.');
  });

  test('keeps the settings', async () => {
    await launch();
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Club' })).toBeChecked();
    expect(screen.getByRole('switch', { name: /Daily reminder/ })).toBeChecked();
  });

  test('keeps the player’s sound', async () => {
    await launch();
    await openTab('Settings');
    await tap('Hit sounds');
    expect(screen.getByRole('radio', { name: /Clap/ })).toBeChecked();
  });
});
