import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { holdStill, inSequence } from '../../dev/motion/motion';
import { flick, twirl } from '../../dev/motion/moves';
import { csvOfSamples } from '../../dev/motion/recording';
import { whip } from '../../dev/motion/strokes';
import { samplesAround } from '../support/detection';

const folder = mkdtempSync(path.join(tmpdir(), 'thwock-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(name, text) {
  const file = path.join(folder, name);
  writeFileSync(file, text);
  return file;
}

const csvOf = (motion) => csvOfSamples(samplesAround(motion));

const run = (script, ...args) =>
  spawnSync('npm', ['run', '--silent', script, '--', ...args], { encoding: 'utf8' });

test('swings --json prints a line for each swing', () => {
  const file = fileWith('push.csv', csvOf(flick(10, 400)));

  expect(JSON.parse(run('swings', '--json', file).stdout)).toEqual({
    file,
    stroke: 'forehand',
    spin: 'flat',
    pathDeg: expect.closeTo(0, -1),
    faceDeg: expect.closeTo(0, -1),
    peakMs: 1200,
    contactMs: 1200,
    countedMs: 2800,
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
    JSON.stringify({ recordings: [{ file: 'whip.csv', modelLabelledPeaksMs: [1900] }] }),
  );

  expect(run('score', folder).stdout).toMatch(/Precision, % +33.3 +100/);
});

test('score fails when a known set falls under its limit', () => {
  mkdirSync(path.join(folder, 'small-cases'));
  fileWith('small-cases/twirl.csv', csvOf(twirl()));
  fileWith(
    'small-cases/manifest.json',
    JSON.stringify({ recordings: [{ file: 'twirl.csv', modelLabelledPeaksMs: [1300] }] }),
  );

  expect(run('score', path.join(folder, 'small-cases'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('small-cases: "Files exactly right, %" must be 100 or more'),
  });
});

test('swings --hand left takes an anticlockwise stroke for a backhand', () => {
  const file = fileWith('left.csv', csvOf(whip()));

  expect(JSON.parse(run('swings', '--json', '--hand', 'left', file).stdout).stroke).toBe(
    'backhand',
  );
});

test('swings counts a recording of the gyroscope alone, and says that its arm is modelled', () => {
  const file = fileWith('turns.csv', csvOf(whip()).replace(/(,[^,\n]*){3}$/gm, ''));

  expect(run('swings', file)).toMatchObject({
    stdout: expect.stringContaining('1 swing, 1 hit'),
    stderr: expect.stringContaining('modelled arm'),
  });
});
