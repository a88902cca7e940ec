import { screen } from '@testing-library/react-native';
import { range } from '../../../src/domain/math';
import { find } from '../../support/player';
import { openWorkoutsTab, repsBlock } from '../../support/workouts';

const openListOf = (count) =>
  openWorkoutsTab(
    range(count).map((index) => ({
      id: `${index}`,
      name: `Drill ${index + 1}`,
      blocks: [repsBlock('dink', 5)],
    })),
  );

test('500 own workouts do not bury the speed test', async () => {
  await openListOf(500);

  expect(find('Speed Test')).toBeVisible();
});

test('of 500 own workouts, only the first few are drawn', async () => {
  await openListOf(500);

  expect(screen.getAllByText(/^Drill \d+$/).length).toBeLessThan(20);
});
