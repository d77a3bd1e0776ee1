import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { App } from '@/actions/app';
import type { State } from '@/actions/store';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('The app has not launched');
  return app;
}

export function useAppState<Part>(select: (state: State) => Part): Part {
  return useStore(useApp().store, select);
}
