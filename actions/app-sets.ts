import { MAX_APP_SETS, MAX_SHIELDED_PER_KIND } from '@/constants/limits';
import { isHoldActive, planHolds } from '@/rules/holds';
import { appSetNameSchema } from '@/rules/schemas/app-set';
import { validated } from '@/rules/schemas/basics';
import { listAppSets, removeAppSet, saveAppSet } from '@/storage/app-sets';
import { listTemplates } from '@/storage/templates';
import type { AppSet, AppSetUse, Selection } from '@/types/app-set';
import { Refusal } from '@/utils/errors';
import type { App } from './app';
import { requireSubscription } from './gate';
import { commit } from './sync/sync';

/** Opens the system's picker for a set that is about to be created. Null when cancelled. */
export async function pickAppsForNewSet(app: App): Promise<Selection | null> {
  requireRoomForSet(app);
  const selection = await app.services.shield.pickSelection();
  if (selection) await requireUsable(app, selection, null);
  return selection;
}

/** Returns the new set's id. */
export function createAppSet(app: App, name: string, selection: Selection): string {
  requireRoomForSet(app);
  const id = app.services.device.newId();
  const appSet = { ...selection, id, name: validated(appSetNameSchema, name), needsPick: false };

  commit(app, () => saveAppSet(app.db, appSet));
  return id;
}

export function renameAppSet(app: App, id: string, name: string): void {
  requireSubscription(app);
  const appSet = { ...requireAppSet(app, id), name: validated(appSetNameSchema, name) };

  commit(app, () => saveAppSet(app.db, appSet));
}

export async function chooseAppsAgain(app: App, id: string): Promise<void> {
  requireSubscription(app);
  const { selectionToken, needsPick } = requireIdleSet(app, id);
  const selection = await app.services.shield.pickSelection(needsPick ? undefined : selectionToken);
  if (!selection) return;
  await requireUsable(app, selection, id);
  // A block may have started while the picker was open.
  const appSet = { ...requireIdleSet(app, id), ...selection, needsPick: false };

  commit(app, () => saveAppSet(app.db, appSet));
}

export function deleteAppSet(app: App, id: string): void {
  if (usesOfAppSet(app, id).length > 0) throw new Refusal("A set that is in use can't be deleted.");

  commit(app, () => removeAppSet(app.db, id));
}

export function usesOfAppSet({ db, store }: App, appSetId: string): AppSetUse[] {
  const uses: AppSetUse[] = [];
  const { reminders, focusSession: session } = store.getState();
  if (session?.appSetId === appSetId)
    uses.push({ kind: 'focus', id: session.id, name: 'The current session' });
  for (const { reminder } of reminders) {
    if (reminder.blockAppSetId === appSetId)
      uses.push({ kind: 'reminder', id: reminder.id, name: reminder.title });
  }
  for (const { id, name, blockAppSetId } of listTemplates(db)) {
    if (blockAppSetId === appSetId) uses.push({ kind: 'template', id, name });
  }
  return uses;
}

export function requireAppSet({ db }: App, id: string): AppSet {
  const appSet = listAppSets(db).find((candidate) => candidate.id === id);
  if (!appSet) throw new Refusal('That app set has been deleted. Choose another.');
  return appSet;
}

/** Swapping a set's apps while it blocks would be a way round the block. */
function requireIdleSet(app: App, id: string): AppSet {
  const appSet = requireAppSet(app, id);
  const state = app.store.getState();
  const holds = planHolds(state.reminders, state.focusSession, [appSet]);
  if (holds.some((hold) => isHoldActive(hold, app.services.clock.now()))) {
    throw new Refusal("This set is blocking right now, so its apps can't be changed.");
  }
  return appSet;
}

function requireRoomForSet(app: App): void {
  requireSubscription(app);
  if (listAppSets(app.db).length >= MAX_APP_SETS) {
    throw new Refusal(`Dogged holds up to ${MAX_APP_SETS} app sets. Delete one first.`);
  }
}

async function requireUsable(
  app: App,
  selection: Selection,
  replacing: string | null,
): Promise<void> {
  if (selection.appCount + selection.categoryCount + selection.siteCount === 0) {
    throw new Refusal('Choose at least one app, category or website.');
  }
  const others = listAppSets(app.db).filter(({ id, needsPick }) => id !== replacing && !needsPick);
  const tokens = [selection, ...others].map(({ selectionToken }) => selectionToken);
  const { appCount, categoryCount, siteCount } = await app.services.shield.countTogether(tokens);

  const totals = { apps: appCount, categories: categoryCount, websites: siteCount };
  for (const [kind, total] of Object.entries(totals)) {
    if (total > MAX_SHIELDED_PER_KIND) {
      throw new Refusal(
        `iOS can block up to ${MAX_SHIELDED_PER_KIND} ${kind} over all your sets, and this would make ${total}.`,
      );
    }
  }
}
