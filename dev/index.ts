import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { LogBox } from 'react-native';

import { App } from '../app/App';
import { createDevDependencies } from './devDependencies';

// react-native-modal and react-native-dropdown-picker import these two, which warn in development builds only.
LogBox.ignoreLogs(['InteractionManager has been deprecated', 'SafeAreaView has been deprecated']);

const DevApp = lazy(async () => {
  const dependencies = await createDevDependencies();
  return { default: () => createElement(App, { dependencies }) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
