import { shallow } from 'zustand/vanilla/shallow';
import type { App } from '@/actions/app';
import { isHoldActive, planHolds } from '@/rules/holds';
import { planWakeUps } from '@/rules/wake-ups';
import type { Shield } from '@/services/shield/shield';
import type { Hold } from '@/types/blocking';

export async function syncHolds(app: App): Promise<void> {
  const { shield, clock } = app.services;
  const { reminders, focusSession, appSets, screenTimeAccess, now } = app.store.getState();
  const holds = planHolds(reminders, focusSession, appSets);

  await replaceHolds(shield, holds);
  await shield.setWakeUps(planWakeUps(holds, now));

  if (screenTimeAccess !== 'granted') return;
  for (const hold of holds.filter((planned) => isHoldActive(planned, now))) {
    const isShielded = await shield.isShielded(hold.selectionToken);
    if (!isShielded && isHoldActive(hold, clock.now()))
      throw new Error('iOS did not apply a block');
  }
}

/** Applies before it lifts, so that a set passing from one source to another never comes free. */
async function replaceHolds(shield: Shield, planned: Hold[]): Promise<void> {
  const held = await shield.listHolds();
  if (!held) return shield.rebuild(planned);

  const heldBySource = new Map(held.map((hold) => [hold.sourceId, hold]));
  const differing = planned.filter((hold) => !shallow(hold, heldBySource.get(hold.sourceId)));
  const added = differing.filter(({ sourceId }) => !heldBySource.has(sourceId));
  const changed = differing.filter(({ sourceId }) => heldBySource.has(sourceId));
  const ended = held.filter(({ sourceId }) => !planned.some((hold) => hold.sourceId === sourceId));

  for (const { sourceId, selectionToken, ...terms } of [...added, ...changed]) {
    await shield.apply(sourceId, selectionToken, terms);
  }
  for (const { sourceId } of ended) await shield.lift(sourceId);
  await shield.refresh();
}
