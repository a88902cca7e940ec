import { createSoundFiles } from '../../src/services/soundFiles.service';
import { fileSystem } from '../fakes/expoFileSystem.fake';

jest.mock('expo-file-system', () => require('../fakes/expoFileSystem.fake'));

const TAKE = 'file:///cache/take.m4a';
const soundFiles = createSoundFiles();

beforeEach(() => fileSystem.add(TAKE));

test('a kept take outlives its file in the cache', async () => {
  const fileName = await soundFiles.keep(TAKE);
  soundFiles.remove(TAKE);
  expect(soundFiles.uriOf(fileName)).toBe('file:///documents/sounds/take.m4a');
});

test('a take can be kept again after a first try', async () => {
  await soundFiles.keep(TAKE);
  expect(await soundFiles.keep(TAKE)).toBe('take.m4a');
});

test('a file that has gone has no URI', () => {
  expect(soundFiles.uriOf('gone.m4a')).toBeNull();
});
