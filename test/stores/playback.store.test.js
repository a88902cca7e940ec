import { whip } from '../../dev/motion/strokes';
import { range } from '../../src/domain/math';
import { createPlaybackStore } from '../../src/stores/playback.store';
import { modelOf } from '../support/replays';

const model = modelOf(whip());

const distanceOf = ({ position, target }) => position.distanceTo(target);

test('playing and orbiting change no state, so nothing renders for a frame', () => {
  const playback = createPlaybackStore(model);
  const { advance, orbitBy } = playback.getState();
  orbitBy({ azimuth: 0.1, elevation: 0 });
  const before = playback.getState();

  advance(16);
  orbitBy({ azimuth: 0.1, elevation: 0 });

  expect(playback.getState()).toBe(before);
});

test('a paused replay asks for no frames', () => {
  const { advance, onMove, togglePlaying } = createPlaybackStore(model).getState();
  const askForFrame = jest.fn();
  togglePlaying();
  onMove(askForFrame);

  advance(16);

  expect(askForFrame).not.toHaveBeenCalled();
});

test('at 0.25× the playhead moves a quarter as far', () => {
  const { advance, setRate, timeMs } = createPlaybackStore(model).getState();
  setRate(0.25);
  advance(40);
  expect(timeMs()).toBe(10);
});

test('at its end the replay comes to rest on contact', () => {
  const playback = createPlaybackStore(model);
  range(400).forEach(() => playback.getState().advance(16));
  expect([playback.getState().isPlaying, playback.getState().timeMs()]).toEqual([
    false,
    model.contact.tMs,
  ]);
});

test('the camera widens to follow the ball', () => {
  const { placement, scrubTo } = createPlaybackStore(model).getState();
  const closeM = distanceOf(placement());
  scrubTo(model.durationMs);
  expect(distanceOf(placement())).toBeGreaterThan(3 * closeM);
});

test('the camera stays put once the player has taken over', () => {
  const { placement, scrubTo, zoomBy } = createPlaybackStore(model).getState();
  zoomBy(1.2);
  const chosen = placement();
  scrubTo(model.durationMs);
  expect(placement()).toEqual(chosen);
});
