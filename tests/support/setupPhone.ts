import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The preset's Modal never calls `onDismiss`, which iOS does after hiding a modal.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: PresetModal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  class Modal extends PresetModal {
    componentDidUpdate(previousProps: { visible: boolean }) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: Modal };
});

// Jest has no layout engine, and FlashList renders no row until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 4000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

// The presets report a 750 pt window at 200% text size.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

configure({ asyncUtilTimeout: 20_000 });

// A console warning or error fails the test.
failOnConsole();

// The app runs on real timers, SQLite and HTTP here, so state updates between two steps of a test are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The query cache's 5-minute garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The emulators close an idle connection after 5 s. While Jest blocks the event loop to load modules, Node's fetch
// misses that, and its next request on the connection fails. Each request therefore gets its own connection.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
