import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { App } from './app/App';
import { readConfiguration } from './src/adapters/configuration';
import { createPhoneDependencies, initializePhoneAuth } from './src/adapters/phoneDependencies';

const { firebaseOptions, functionsUrl } = readConfiguration();
const dependencies = createPhoneDependencies(initializePhoneAuth(initializeApp(firebaseOptions)), functionsUrl);

registerRootComponent(() => createElement(App, { dependencies }));
