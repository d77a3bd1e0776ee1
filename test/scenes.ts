import type { ReminderFields } from '@/types/reminder';
import { startPhone } from './phone';

export const DAILY = { kind: 'daily' } as const;

/** It is 08:00 on Monday 1 February in UTC. The reminder is due at 09:00 and blocks Mail. */
export async function withReminder(fields: Partial<ReminderFields> = {}) {
  const phone = await startPhone({ now: '2027-02-01T08:00Z' });
  const appSetId = await phone.addAppSet(['Mail']);
  const id = await phone.addReminder({
    dueAt: '2027-02-01T09:00',
    blockAppSetId: appSetId,
    ...fields,
  });
  return { phone, id, appSetId };
}

/** The same at 09:02. */
export async function withOverdueReminder(fields: Partial<ReminderFields> = {}) {
  const scene = await withReminder(fields);
  await scene.phone.waitUntil('2027-02-01T09:02Z');
  return scene;
}

export function dates(...instants: string[]) {
  return instants.map((instant) => new Date(instant));
}

export function numbered(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);
}
