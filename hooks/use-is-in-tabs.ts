import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';

export function useIsInTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
