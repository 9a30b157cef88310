import type { Auth } from 'firebase/auth';

import { createCommonDependencies } from '../../src/adapters/commonDependencies';
import { createRecorder } from '../../src/adapters/recorder';
import type { AppDependencies } from '../../src/ports/dependencies';
import { createObservableFlag } from '../../src/store/observableFlag';
import { createBrowserClipFiles } from './browserClipFiles';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileExchange } from './browserFileExchange';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserSpeaker } from './browserSpeaker';
import { adaptTextInputsToBrowser } from './browserTextInputs';
import { applySceneFixture } from './sceneFixture';

export async function createBrowserDependencies(firebaseAuth: Auth, functionsUrl: string): Promise<AppDependencies> {
  adaptTextInputsToBrowser();
  const commonDependencies = createCommonDependencies(firebaseAuth, functionsUrl);
  const dependencies: AppDependencies = {
    ...commonDependencies,
    device: {
      ...commonDependencies.device,
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
      setNativeTheme: () => undefined,
      playHaptic: () => undefined,
    },
    // A computer with no network reports offline, although the emulators on its loopback interface are reachable.
    isOnline: navigator.onLine ? commonDependencies.isOnline : createObservableFlag(true),
    secureStorage: commonDependencies.storage,
    recorder: createRecorder(createBrowserClipFiles()),
    speaker: createBrowserSpeaker(),
    notifier: createBrowserNotifier(),
    fileExchange: createBrowserFileExchange(),
    DateTimePicker: BrowserDateTimePicker,
  };
  return window.sceneFixture ? applySceneFixture(dependencies, window.sceneFixture) : dependencies;
}
