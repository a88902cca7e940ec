import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { openPreview } from '../../scripts/browser/preview';

// What our libraries log in a browser. Anything else fails the journey.
const LIBRARY_WARNINGS = [
  /Invalid DOM property.*transform-origin/, // the goal ring, through react-native-svg
  /`useNativeDriver` is not supported/, // Paper's animations
  /THREE.Clock: This module has been deprecated/, // @react-three/fiber
  /WEBGL_lose_context extension not supported/, // expo-gl has released the context already
];

// One visit, in order: each step starts where the one before it ended.
describe('a first visit, in Chromium', () => {
  const logged = [];
  let app;
  const gl = () => app.page.evaluate('window.glProbe');

  before(async () => {
    app = await openPreview(async (page) => {
      page.on('pageerror', (error) => logged.push(error.message));
      page.on(
        'console',
        (line) => ['warning', 'error'].includes(line.type()) && logged.push(line.text()),
      );
      await page.addInitScript({ path: 'test/browser/glProbe.js' });
      // Hermes lacks this, and three's renderer has to start all the same.
      await page.addInitScript('delete window.FinalizationRegistry');
    });
  });
  after(() => app?.close());

  test('a whip in Free Hitting fills the ring', async () => {
    await app.tap('Padel');
    await app.tap('Free Hitting');
    await app.tap('Got it');
    await app.see('Swing when you’re ready');
    await app.swing('Whip');
    await app.tap('Stop');
    await app.tap('Done');
    await app.see('Today: 1 of 20 swings');
  });

  test('the swing is still there after a reload', async () => {
    await app.page.reload();
    await app.see('Today: 1 of 20 swings');
  });

  test('two padel replays together take 60 draw calls or fewer', async (t) => {
    await app.recordReplay('Topspin');
    await app.tap('Back');
    await app.recordReplay('Whip');
    await app.tap('Compare');
    await app.see('Compare with');
    await app.tap(/^Topspin · /);
    await app.see('Pause');
    await app.see('Play');

    const { drawsThisFrame } = await gl();
    t.diagnostic(`${drawsThisFrame} draw calls`);
    assert.ok(drawsThisFrame > 0 && drawsThisFrame <= 60);
  });

  test('the scene is a picture, which changes with the view', async () => {
    const picture = () => app.phone.locator('canvas').screenshot();
    const opening = await picture();
    await app.tap('Above');
    await app.page.waitForTimeout(500);
    assert.ok(!opening.equals(await picture()));
  });

  test('a paused replay draws no frames', async () => {
    const { frames } = await gl();
    await app.page.waitForTimeout(1000);
    assert.equal((await gl()).frames, frames);
  });

  test('playing builds no geometry', async () => {
    const { uploads } = await gl();
    await app.tap('Play');
    await app.see('Pause');
    await app.see('Play');
    assert.equal((await gl()).uploads, uploads);
  });

  test('opening and closing 20 replays leaves no GL resources', async () => {
    await app.tap('Back');
    await app.openTab('Replays');
    for (let opened = 1; opened < 20; opened += 1) {
      const { uploads } = await gl();
      await app.tap('Padel forehand');
      await app.page.waitForFunction(`window.glProbe.uploads > ${uploads}`);
      await app.tap('Back');
    }

    await app.phone.locator('canvas').waitFor({ state: 'detached' });
    await app.page.waitForTimeout(2000);
    assert.equal((await gl()).resources, 0);
  });

  test('the app logs no warning of its own', () => {
    assert.deepEqual(
      logged.filter((line) => !LIBRARY_WARNINGS.some((known) => known.test(line))),
      [],
    );
  });
});
