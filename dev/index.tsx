/* eslint-disable @typescript-eslint/no-require-imports -- each half would throw if loaded on the other platform */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

registerRootComponent(
  Platform.OS === 'web' ? require('./Preview').Preview : require('./OnIphone').OnIphone,
);
