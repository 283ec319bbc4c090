import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

// The WebAssembly stand-ins need encodings that Expo's own decoder lacks.
Object.assign(globalThis, { TextDecoder });

// Screens wait for real SQLite and Skia.
configure({ asyncUtilTimeout: 30_000 });

// The stores also change in the background, outside `act`. Tests wait for what shows instead.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Jest lays nothing out, and a list without a size would show no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const list = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => list,
    measureFirstChildLayout: () => list,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// expo-router's testing library installs Reanimated's own mock. That lacks useFrameCallback, and
// forgets a shared value at every render.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const { useSharedValue: makeValue, ...mock } = jest.requireActual('react-native-reanimated/mock');
  return {
    ...mock,
    useFrameCallback: () => ({ setActive: () => {} }),
    useSharedValue: (initial: unknown) => useState(() => makeValue(initial))[0],
  };
});
