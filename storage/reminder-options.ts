import type { ReminderOptions } from '@/types/reminder';
import type { Row } from './sql';

/** The columns of reminders and templates that SQLite cannot hold as they are. */
type Converted = Pick<
  ReminderOptions,
  'repeatRule' | 'requireProof' | 'allowLibraryProof' | 'liveActivity'
>;

export function optionsToColumns(options: Converted): Row<Converted> {
  return {
    repeatRule: options.repeatRule && JSON.stringify(options.repeatRule),
    requireProof: Number(options.requireProof),
    allowLibraryProof: Number(options.allowLibraryProof),
    liveActivity: Number(options.liveActivity),
  };
}

export function optionsFromColumns(row: Row<Converted>): Converted {
  return {
    repeatRule: row.repeatRule === null ? null : JSON.parse(row.repeatRule),
    requireProof: row.requireProof === 1,
    allowLibraryProof: row.allowLibraryProof === 1,
    liveActivity: row.liveActivity === 1,
  };
}
