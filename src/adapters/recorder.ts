import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useMemo } from 'react';

import type { Microphone, Recorder } from '../ports/recorder';
import type { ClipFiles } from './clipFiles';
import { createMicrophone, RECORDING_OPTIONS } from './microphone';

export function createRecorder(clipFiles: ClipFiles): Recorder {
  function useMicrophone(): Microphone {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    return useMemo(() => createMicrophone(recorder, clipFiles), [recorder]);
  }

  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'requestable' : 'denied';
    },
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    useMicrophone,
  };
}
