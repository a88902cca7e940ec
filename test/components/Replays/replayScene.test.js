import { max } from 'd3-array';
import { Box3, Vector3 } from 'three';
import { slowPush, whip } from '../../../dev/motion/strokes';
import { buildReplayScene } from '../../../src/components/Replays/scene/replayScene';
import { replayModelOf } from '../../../src/domain/replay/replayModel';
import { modelOf, replayOf } from '../../support/replays';

const partOf = (model, name) => buildReplayScene(model).root.getObjectByName(name);

function reddestOf(motion) {
  const { array } = partOf(modelOf(motion), 'ribbon').geometry.attributes.color;
  return max(array.filter((_, index) => index % 3 === 0));
}

test.each([
  ['tennis', 10.97, 23.77],
  ['padel', 10, 20],
  ['pickleball', 6.1, 13.41],
])('a %s court is %d by %d m', (sport, widthM, lengthM) => {
  const court = new Box3().setFromObject(partOf(modelOf(whip(), { sport }), 'court'));

  expect(court.getSize(new Vector3())).toMatchObject({
    x: expect.closeTo(widthM),
    z: expect.closeTo(lengthM),
  });
});

test('a push stays blue', () => {
  expect(reddestOf(slowPush())).toBeLessThan(0.05);
});

test('a hard whip reaches red', () => {
  expect(reddestOf(whip('forehand', 30))).toBeCloseTo(1);
});

test('the peak marker stays at the peak when contact comes later', () => {
  const replay = replayOf(whip());
  const [atContact, early] = [0, 15].map((frames) =>
    partOf(replayModelOf({ ...replay, peakIndex: replay.peakIndex - frames }, replay.blob), 'peak'),
  );

  expect(early.position.z).toBeGreaterThan(atContact.position.z + 0.5);
});
