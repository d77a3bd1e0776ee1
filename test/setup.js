// Jest lays nothing out, so FlashList is told the sizes of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// expo-router's testing library puts Reanimated's own mock in place, which lacks this hook.
jest.mock('react-native-reanimated/mock', () =>
  Object.assign(jest.requireActual('react-native-reanimated/mock'), {
    useReducedMotion: () => false,
  }),
);

// jest-expo installs a decoder written in JavaScript, which makes sql.js several times slower.
globalThis.TextDecoder = require('node:util').TextDecoder;
