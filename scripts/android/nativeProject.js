import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { runTool } from './tools';

const PROJECT_FILES = ['package.json', 'app.config.js', 'assets', 'plugins'];

/** Generates the Android project in `folder`, which leaves the checkout as it is. */
export function prebuildIn(folder) {
  for (const file of PROJECT_FILES) cpSync(file, path.join(folder, file), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'));
  runTool(['expo', 'prebuild', '--platform', 'android', '--no-install'], { cwd: folder });
}

export async function manifestIn(folder) {
  const file = path.join(folder, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

const autolinked = (command) =>
  JSON.parse(runTool(['expo-modules-autolinking', command, '--platform', 'android', '--json']));

export const linkedExpoProjects = () =>
  autolinked('resolve').modules.flatMap((module) => module.projects ?? []);

/** What the linked libraries' manifests ask for. Gradle merges those into the app's. */
export function libraryPermissions() {
  const libraries = Object.values(autolinked('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );

  return [...linkedExpoProjects(), ...libraries]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}
