import type { KeyValues } from '@/services/key-values/key-values';
import type { AlertResponse } from '@/types/alert';

const KEY = 'waitingResponse';

export async function saveWaitingResponse(
  keyValues: KeyValues,
  response: AlertResponse,
): Promise<void> {
  await keyValues.setItem(KEY, JSON.stringify(response));
}

/** Removes it too, so that it is acted on once. */
export async function takeWaitingResponse(keyValues: KeyValues): Promise<AlertResponse | null> {
  const json = await keyValues.getItem(KEY);
  if (json === null) return null;
  await keyValues.removeItem(KEY);
  return JSON.parse(json);
}
