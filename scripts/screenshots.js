import { openPreview } from './browser/preview';

const FOLDER = 'docs/screenshots';

async function takeScreenshots(app) {
  async function shoot(name) {
    await app.page.mouse.move(0, 0);
    await app.page.waitForTimeout(1000);
    await app.phone.screenshot({ path: `${FOLDER}/${name}.png` });
  }

  await app.dev('active');
  await app.see('Pro');
  await app.dev('Add sample history');

  await app.openTab('Stats');
  await shoot('stats');

  await app.openTab('Workouts');
  await app.tap('Four-week plan');
  await app.tap('Begin the plan');
  await app.tap('Back');
  await shoot('workouts');

  await app.openTab('Home');
  await app.tap('Free Hitting');
  await app.tap('Got it');
  await app.see('Swing when you’re ready');
  for (const motion of ['Rally of 8', 'Backhand', 'Whip', 'Backhand', 'Topspin']) {
    await app.swing(motion);
  }
  await shoot('hitting');
  await app.tap('Stop');
  await app.tap('Done');
  await shoot('home');

  await app.recordReplay('Topspin');
  await shoot('replay');
}

async function main() {
  const app = await openPreview(null, { deviceScaleFactor: 2 });
  await takeScreenshots(app).finally(app.close);
  console.log(`Wrote the screenshots to ${FOLDER}.`);
}

main();
