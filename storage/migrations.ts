import type { Database } from '@/services/database/database';
import { inTransaction } from './sql';

/** Entry N takes a database from version N to N + 1. Add to the list; never edit a released one. */
const MIGRATIONS = [
  `
  CREATE TABLE appSets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    selectionToken TEXT NOT NULL,
    appCount INTEGER NOT NULL,
    categoryCount INTEGER NOT NULL,
    siteCount INTEGER NOT NULL,
    needsPick INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    title TEXT NOT NULL,
    notes TEXT NOT NULL,
    timeOfDay TEXT NOT NULL,
    repeatRule TEXT,
    alertIntervalMin INTEGER NOT NULL,
    blockAppSetId TEXT REFERENCES appSets,
    requireProof INTEGER NOT NULL,
    allowLibraryProof INTEGER NOT NULL,
    liveActivity INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    notes TEXT NOT NULL,
    dueAt TEXT NOT NULL,
    repeatRule TEXT,
    alertIntervalMin INTEGER NOT NULL,
    blockAppSetId TEXT REFERENCES appSets ON DELETE SET NULL,
    requireProof INTEGER NOT NULL,
    allowLibraryProof INTEGER NOT NULL,
    liveActivity INTEGER NOT NULL,
    templateId TEXT REFERENCES templates ON DELETE SET NULL,
    revision INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  ) STRICT;

  CREATE TABLE occurrences (
    id TEXT PRIMARY KEY,
    reminderId TEXT NOT NULL REFERENCES reminders,
    dueAt TEXT NOT NULL,
    state TEXT NOT NULL,
    snoozedUntil TEXT,
    completedAt TEXT,
    lateMin INTEGER,
    loggedAt TEXT,
    notificationIds TEXT NOT NULL,
    proofId TEXT REFERENCES proofs ON DELETE SET NULL,
    alertCount INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX openOccurrences ON occurrences (reminderId)
    WHERE state NOT IN ('completed', 'skipped');
  CREATE INDEX occurrencesByReminder ON occurrences (reminderId, loggedAt);
  CREATE INDEX history ON occurrences (loggedAt, id) WHERE loggedAt IS NOT NULL;
  CREATE INDEX occurrencesByProof ON occurrences (proofId) WHERE proofId IS NOT NULL;

  CREATE TABLE proofs (
    id TEXT PRIMARY KEY,
    occurrenceId TEXT NOT NULL UNIQUE REFERENCES occurrences,
    fileUri TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    capturedAt TEXT NOT NULL,
    source TEXT NOT NULL
  ) STRICT;

  CREATE TABLE focusSessions (
    id TEXT PRIMARY KEY,
    startedAt TEXT NOT NULL,
    plannedMin INTEGER NOT NULL,
    endedAt TEXT,
    appSetId TEXT REFERENCES appSets ON DELETE SET NULL,
    strict INTEGER NOT NULL,
    state TEXT NOT NULL,
    pausedAt TEXT,
    pausedTotalSec INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX focusSessionsByEnd ON focusSessions (endedAt);
  `,
];

export function migrate(db: Database): void {
  // Without secure_delete, deleted text would stay readable in the file's free pages.
  db.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const [{ user_version: stored }] = db.all<{ user_version: number }>('PRAGMA user_version');
  if (stored > MIGRATIONS.length) {
    throw new Error('Your data was saved by a newer version of Dogged. Update the app to open it.');
  }
  for (let version = stored; version < MIGRATIONS.length; version++) {
    inTransaction(db, () => {
      db.exec(MIGRATIONS[version]);
      db.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
