import { createStore } from 'zustand/vanilla';

import type { ObservableFlag } from '../ports/device';

export interface WritableFlag extends ObservableFlag {
  setValue(value: boolean): void;
}

export function createObservableFlag(initialValue: boolean): WritableFlag {
  const store = createStore<boolean>(() => initialValue);
  return {
    getValue: store.getState,
    setValue: (value) => store.setState(value),
    subscribe: (listener) => store.subscribe((value) => listener(value)),
  };
}
