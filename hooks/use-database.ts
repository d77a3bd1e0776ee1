import type { Database } from '@/services/database/database';
import { useApp, useAppState } from './use-app';

/** For reading rows that only one screen needs. The caller renders again after every sync. */
export function useDatabase(): Database {
  useAppState((state) => state.now);
  return useApp().db;
}
