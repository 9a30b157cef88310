import { File } from 'expo-file-system';

import { createClipFiles } from './clipFiles';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it('deletes the clip and the clips of a terminated process, and no other file', () => {
  const deletedNames = [];
  const entries = ['recording-new.m4a', 'recording-stale.m4a', 'backup.json'].map((name) => ({
    name,
    delete: () => deletedNames.push(name),
  }));
  File.mockImplementation(() => ({ parentDirectory: { list: () => entries } }));

  createClipFiles().deleteClips('file:///cache/Audio/recording-new.m4a');

  expect(deletedNames).toEqual(['recording-new.m4a', 'recording-stale.m4a']);
});
