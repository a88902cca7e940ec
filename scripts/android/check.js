import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { exportRelease, loadAsPhone } from './bundles';
import { libraryPermissions, linkedExpoProjects, manifestIn, prebuildIn } from './nativeProject';

const HERMES_MAGIC = 'c61fbc03c103191f';

// docs/privacy.md says what each is for.
const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
];

describe('the release bundle', () => {
  let release;
  before(() => (release = exportRelease()));

  test('compiles to Hermes bytecode', () => {
    assert.equal(release.bytecode.subarray(0, 8).toString('hex'), HERMES_MAGIC);
  });

  test('holds nothing from dev/, test/ or scripts/', () => {
    assert.ok(release.sources.includes('/src/core.js'));
    assert.deepEqual(
      release.sources.filter((file) => /^\/(dev|test|scripts)\//.test(file)),
      [],
    );
  });

  test('loads, and leaves three.js for later', () => {
    const { loads, evaluatesThree, output } = loadAsPhone('index.js');
    assert.ok(loads && !evaluatesThree, output);
  });

  test('loads with the 3D scene', () => {
    const { loads, evaluatesThree, output } = loadAsPhone('scripts/android/sceneEntry.js');
    assert.ok(loads && evaluatesThree, output);
  });

  test('would not load the scene without the polyfill', () => {
    assert.match(loadAsPhone('scripts/android/unpatchedSceneEntry.js').output, /emitWarning/);
  });
});

describe('the Android project', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'thwock-'));
  const read = (file) => readFileSync(path.join(folder, 'android', file), 'utf8');
  before(() => prebuildIn(folder));
  after(() => rmSync(folder, { recursive: true }));

  test('asks for the permissions that we use, and no others', async () => {
    const entries = (await manifestIn(folder))['uses-permission'].map((entry) => entry.$);
    const namesOf = (list) => list.map((entry) => entry['android:name']);
    const removed = namesOf(entries.filter((entry) => entry['tools:node'] === 'remove'));
    const merged = [...new Set([...namesOf(entries), ...libraryPermissions()])].filter(
      (name) => !removed.includes(name),
    );

    assert.deepEqual(
      merged.map((name) => name.replace('android.permission.', '')).sort(),
      PERMISSIONS,
    );
  });

  test('has cloud backup off', async () => {
    assert.equal((await manifestIn(folder)).application[0].$['android:allowBackup'], 'false');
  });

  test('keeps its activity through a change of font size or language', async () => {
    const [activity] = (await manifestIn(folder)).application[0].activity;
    assert.match(activity.$['android:configChanges'], /density.*fontScale.*locale/);
  });

  test('switches the dev menu’s gestures off, in debug builds only', () => {
    assert.match(
      read('app/src/main/java/app/thwock/MainApplication.kt'),
      /if \(BuildConfig.DEBUG\) \{[^}]*"motionGestureEnabled", false/,
    );
  });

  test('puts no pale bar behind the navigation buttons', () => {
    assert.match(
      read('app/src/main/res/values/styles.xml'),
      /android:enforceNavigationBarContrast"[^>]*>false/,
    );
  });

  test('holds the reminder’s small icon', () => {
    assert.ok(
      existsSync(
        path.join(folder, 'android/app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
      ),
    );
  });

  test('tells Gradle where notifee’s core is', () => {
    assert.match(read('gradle.properties'), /@notifee\/react-native\/android\/libs/);
  });
});

for (const name of readdirSync('modules')) {
  test(`modules/${name} autolinks to a class that exists`, () => {
    const { sourceDir, modules } = linkedExpoProjects().find((project) => project.name === name);
    const parts = modules[0].classifier.split('.');
    const source = readFileSync(`${path.join(sourceDir, 'src/main/java', ...parts)}.kt`, 'utf8');

    assert.ok(source.startsWith(`package ${parts.slice(0, -1).join('.')}\n`));
    assert.ok(source.includes(`class ${parts.at(-1)} : Module()`));
  });
}
