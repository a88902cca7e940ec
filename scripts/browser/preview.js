import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { EXPO_ENV } from '../expoEnv';
import { launchChromium } from './chromium';

const BUNDLE_TIMEOUT_MS = 600_000;
const STEP_TIMEOUT_MS = 60_000;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function startDevServer() {
  const port = await freePort();

  // Its own process group, so that stopping it also stops what npm started.
  const server = spawn('npm', ['run', 'dev', '--', '--port', port], {
    env: EXPO_ENV,
    detached: true,
  });

  await new Promise((resolve, reject) => {
    let output = '';
    const onOutput = (text) => {
      output += text;
      if (output.includes('Waiting on')) resolve();
    };
    server.stdout.on('data', onOutput);
    server.stderr.on('data', onOutput);
    server.on('exit', () => reject(new Error(`The dev server stopped:\n${output}`)));
  });
  return { url: `http://localhost:${port}`, stop: () => process.kill(-server.pid) };
}

/** A player's hands on the preview in `page`, and a developer's on its panel. */
function controlsOf(page) {
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const phone = page.getByTestId('phone');
  const panel = page.getByTestId('dev-panel');
  const shown = (locator) => locator.filter({ visible: true }).last();
  const named = (name) =>
    shown(phone.getByLabel(name, { exact: true }).or(phone.getByText(name, { exact: true })));
  const dev = (name) => panel.getByRole('button', { name, exact: true }).click();

  const see = (name) => named(name).waitFor();
  const tap = (name) => named(name).click();

  return {
    page,
    phone,
    dev,
    see,
    tap,
    openTab: (name) => phone.getByRole('tab', { name }).click(),
    type: (label, text) => phone.getByRole('textbox', { name: label }).fill(text),

    /** From Home to a new replay that has played to its end. */
    async recordReplay(motion) {
      await tap('Shot Analysis');
      await tap('Record a stroke');
      await see('Ready');
      await dev(motion);
      await see('Play');
    },

    async swing(motion) {
      await dev(motion);
      await panel.getByText('Motion: Still').waitFor();
      // Controls answer only once the phone has been still for a moment.
      await page.waitForTimeout(1600);
    },
  };
}

/** Runs `npm run dev` and opens it in Chromium. `prepare(page)` runs before the app loads. */
export async function openPreview(prepare, pageOptions) {
  const browser = await launchChromium();
  let server;
  async function close() {
    await browser.close();
    server?.stop();
  }

  try {
    server = await startDevServer();
    const page = await browser.newPage({ viewport: { width: 900, height: 980 }, ...pageOptions });
    await prepare?.(page);
    await page.goto(server.url, { timeout: BUNDLE_TIMEOUT_MS });
    return { ...controlsOf(page), close };
  } catch (error) {
    await close();
    throw error;
  }
}
