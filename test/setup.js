// expo-router's testing library puts Reanimated's own mock in place, which lacks this hook.
jest.mock('react-native-reanimated/mock', () =>
  Object.assign(jest.requireActual('react-native-reanimated/mock'), {
    useReducedMotion: () => false,
  }),
);

// jest-expo installs a decoder written in JavaScript, which makes sql.js several times slower.
globalThis.TextDecoder = require('node:util').TextDecoder;
