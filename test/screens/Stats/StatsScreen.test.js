import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { NO_DEMO, TODAY, wait } from '../../support/app';
import { openStats, swingOn, swingsOn } from '../../support/history';
import { find, openTab, practise, tap, whips } from '../../support/player';

const history = () => [
  swingOn('2027-03-01'),
  swingOn('2027-03-08'),
  swingOn('2027-03-09'),
  swingOn('2027-03-09', { stroke: 'serve', peakAngVel: 34.9 }),
];

test('a free player sees the totals', async () => {
  await openStats(history(), { demo: NO_DEMO });
  for (const total of [
    'Swings: 4',
    'Sessions: 4',
    'Days practised: 3',
    'Current streak: 2 days',
    'Longest streak: 2 days',
  ]) {
    expect(find(total)).toBeVisible();
  }
});

test('the locked preview reads none of the player’s figures', async () => {
  const phone = await openStats(history(), { demo: NO_DEMO });

  expect(find('Upgrade to Pro')).toBeVisible();
  expect(phone.sqlite.statements.join()).not.toMatch(/json_each|dayStrokes/);
});

test('with no swings, the graphs say how to start', async () => {
  await openStats([]);
  expect(find('They start with your first swing.')).toBeVisible();
});

test.each([
  ['bar', 'Tue 9 Mar: 2 swings'],
  ['day', '9 Mar 2027: 2 swings, goal 20'],
])('a tap on a %s shows its value', async (_, value) => {
  await openStats(history());
  await tap(value);
  expect(screen.getByText(value)).toBeVisible();
});

test('the period toggle regroups the bars', async () => {
  await openStats(history());
  await tap('Weeks');
  expect(find('Week of 8 Mar: 3 swings')).toBeVisible();
});

test('scrolling sideways goes back a period', async () => {
  await openStats(history());
  const [pager] = screen.UNSAFE_getAllByType(FlatList);
  const { length: width } = pager.props.getItemLayout(null, 1);

  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: width } } });
  await wait(500);

  expect(find('Mon 1 Mar: 1 swing')).toBeVisible();
});

test('the speed trend keeps the "≥" of a saturated swing', async () => {
  await openStats(history());
  await tap('All strokes');
  await tap('Racket speed');
  expect(find('Tue 9 Mar: best ≥ 69 km/h, average ≥ 54 km/h')).toBeVisible();
});

test('the speed trend says when a sport has no swings', async () => {
  await openStats(history());
  fireEvent.press(screen.getByRole('radio', { name: 'Padel' }));
  await wait(500);
  expect(find('No padel in this period')).toBeVisible();
});

test('the stroke mix gives each stroke’s share of the period', async () => {
  await openStats(history());
  expect(find('2 · 67%')).toBeVisible();
});

test('a past session opens with its figures', async () => {
  await openStats(history());
  await tap('Session history');
  await tap('1 Mar 2027, 12:00');
  expect(find('Best: 53 km/h')).toBeVisible();
});

test('hidden Stats read nothing during a session, and catch up when shown', async () => {
  const phone = await openStats(history());
  await openTab('Home');
  phone.sqlite.statements.length = 0;

  await practise(phone, whips(2));
  expect(phone.sqlite.statements.join()).not.toMatch(/json_each|total\(/);

  await openTab('Stats');
  expect(find('Swings: 6')).toBeVisible();
});

test('the speed trend headlines one stroke’s change over the period', async () => {
  await openStats([
    ...swingsOn('2027-03-05', [18]),
    ...swingsOn(TODAY, [20]),
    swingOn(TODAY, { stroke: 'dink', peakAngVel: 4 }),
  ]);

  expect(find('Up 5 km/h since Fri')).toBeVisible();
});

test('a period that spans New Year names both years', async () => {
  await openStats([swingOn('2027-01-05')], { at: '2027-01-08 10:00' });

  await tap('Weeks');

  expect(find('30 Nov 2026 – 10 Jan 2027')).toBeVisible();
});

test('the calendar marks today', async () => {
  await openStats(history());

  expect(screen.getByHintText('Today')).toHaveAccessibleName('10 Mar 2027: no practice');
});
