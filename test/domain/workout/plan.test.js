import { SPORT_IDS } from '../../../src/domain/sports';
import { planWorkoutsOf } from '../../../src/domain/workout/plan';
import { durationSecOf } from '../../../src/domain/workout/workout';

describe.each(SPORT_IDS)('the %s plan', (sport) => {
  const workouts = planWorkoutsOf(sport);

  test('has twelve sessions of five to eight minutes', () => {
    const minutes = workouts.map(({ blocks }) => durationSecOf(blocks) / 60);

    expect(minutes.filter((each) => each >= 5 && each <= 8)).toHaveLength(12);
  });

  test('starts each session easy', () => {
    expect(workouts.map(({ blocks }) => blocks[0].effort)).toEqual(Array(12).fill('easy'));
  });

  test('ends sessions 1, 3, 6, 9 and 12 with the test', () => {
    expect(
      workouts.flatMap(({ blocks }, index) => (blocks.at(-1).isTest ? index + 1 : [])),
    ).toEqual([1, 3, 6, 9, 12]);
  });
});
