import type { KeyValues } from '@/services/key-values/key-values';
import type { AlertResponse } from '@/types/alert';

const KEY = 'waitingResponses';

export async function addWaitingResponse(
  keyValues: KeyValues,
  response: AlertResponse,
): Promise<void> {
  const earlier = await takeWaitingResponses(keyValues);
  await keyValues.setItem(KEY, JSON.stringify([...earlier, response]));
}

/** Removes them too, so that each is acted on once. */
export async function takeWaitingResponses(keyValues: KeyValues): Promise<AlertResponse[]> {
  const json = await keyValues.getItem(KEY);
  if (json === null) return [];
  await keyValues.removeItem(KEY);
  return JSON.parse(json);
}
