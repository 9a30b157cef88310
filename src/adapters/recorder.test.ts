import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { createRecorder } from './recorder';

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps %j to %s without opening the dialog', async (response, expected) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await createRecorder({}).getPermission()).toBe(expected);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});
