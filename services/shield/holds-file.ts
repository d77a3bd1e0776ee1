import * as v from 'valibot';
import type { Hold, HoldsFile } from '@/types/blocking';

const holdsFileSchema: v.GenericSchema<string, HoldsFile> = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(1),
    holds: v.array(
      v.object({
        sourceId: v.string(),
        selectionToken: v.string(),
        kind: v.picklist(['reminder', 'focus']),
        title: v.string(),
        startsAt: v.string(),
        endsAt: v.nullable(v.string()),
        locksClock: v.boolean(),
      }),
    ),
  }),
);

export function encodeHolds(holds: Hold[]): string {
  return JSON.stringify({ version: 1, holds } satisfies HoldsFile);
}

/** Null for a missing or damaged file. */
export function decodeHolds(json: string | null): Hold[] | null {
  const file = v.safeParse(holdsFileSchema, json);
  return file.success ? file.output.holds : null;
}
