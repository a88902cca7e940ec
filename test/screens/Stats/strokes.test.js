import { TODAY } from '../../support/app';
import { openStats, swingOn, swingsOn } from '../../support/history';
import { find, tap } from '../../support/player';

const LAST_WEEK = '2027-03-03';
const fiveAt = (peakAngVel) => Array(5).fill(peakAngVel);

describe('a stroke’s card', () => {
  test('has its figure, its change on last week and its best', async () => {
    await openStats([
      ...swingsOn(LAST_WEEK, fiveAt(19)),
      ...swingsOn('2027-03-04', [19, 19, 19, 20, 23]),
    ]);

    expect(find('Forehand 53 km/h, up 2 on last week, best 61')).toBeVisible();
  });

  test('is not dragged down by slow swings beyond the five fastest', async () => {
    await openStats(swingsOn(TODAY, [8, 8, 8, ...fiveAt(20)]));

    expect(find('Forehand 53 km/h, best 53')).toBeVisible();
  });

  test.each([
    ['only four swings', [19, 19, 19, 19], 'best 53'],
    ['a lower bound', [19, 19, 19, 19, 34.9], 'best ≥ 93'],
  ])('shows no change when last week has %s', async (_, peaks, best) => {
    await openStats([...swingsOn(LAST_WEEK, peaks), ...swingsOn(TODAY, fiveAt(20))]);

    expect(find(`Forehand 53 km/h, ${best}`)).toBeVisible();
  });

  test('dates a figure that is over a week old', async () => {
    await openStats(swingsOn(LAST_WEEK, [20]));

    expect(find('Forehand 53 km/h, on 3 Mar 2027, best 53')).toBeVisible();
  });
});

describe('a stroke’s page', () => {
  async function openForehand(swings) {
    await openStats(swings);
    await tap(/^Forehand \d/);
  }

  test('says how steady the speed is', async () => {
    await openForehand(swingsOn(TODAY, [18, 18, 20, 22, 22]));

    expect(find('± 5 km/h')).toBeVisible();
  });

  test('has the mix of spins', async () => {
    await openForehand([40, 40, 0, -40].map((pathDeg) => swingOn(TODAY, { pathDeg })));

    expect(find('Week of 8 Mar: 50% topspin, 25% flat, 25% slice')).toBeVisible();
  });
});
