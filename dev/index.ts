import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';

import { App } from '../app/App';
import { createDevDependencies } from './devDependencies';

const DevApp = lazy(async () => {
  const dependencies = await createDevDependencies();
  return { default: () => createElement(App, { dependencies }) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
