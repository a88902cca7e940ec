import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { holdStill, inSequence, samplesOf } from '../../dev/motion/motion';
import { flick } from '../../dev/motion/strokes';

const folder = mkdtempSync(path.join(tmpdir(), 'thwock-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(name, text) {
  const file = path.join(folder, name);
  writeFileSync(file, text);
  return file;
}

const csvOf = (motion) =>
  ['t_ms,gx,gy,gz', ...samplesOf(motion).map((sample) => Object.values(sample).join())].join('\n');

const run = (script, ...args) =>
  spawnSync('npm', ['run', '--silent', script, '--', ...args], { encoding: 'utf8' });

test('swings --json prints a line for each swing', () => {
  const file = fileWith('push.csv', csvOf(flick(10, 400)));

  expect(JSON.parse(run('swings', '--json', file).stdout)).toEqual({
    file,
    peakMs: 200,
    countedMs: 400,
    soundMs: null,
    peakAngVel: 10,
    headSpeedMs: 5.5,
    ballSpeedMs: expect.closeTo(7.425),
    saturated: false,
    hit: false,
  });
});

test('swings names the file and line of bad input, and fails', () => {
  const file = fileWith('bad.csv', 't_ms,gx,gy,gz\n0,1,x,3');
  expect(run('swings', file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${file}: line 2`),
  });
});

test('score shows the bare rule counting a backswing and a recovery', () => {
  fileWith(
    'whip.csv',
    csvOf(
      inSequence(flick(-7, 500), holdStill(200), flick(20, 400), holdStill(200), flick(-7, 500)),
    ),
  );
  fileWith(
    'manifest.json',
    JSON.stringify({ recordings: [{ file: 'whip.csv', modelLabelledPeaksMs: [900] }] }),
  );

  expect(run('score', folder).stdout).toMatch(/Precision +33.3% +100.0%/);
});
