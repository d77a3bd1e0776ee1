import { jsonFlag } from './sql';

/** The part of a reminder's or a template's JSON that they have in common. */
export const OPTIONS_JSON = `
  'title', title,
  'notes', notes,
  'repeatRule', json(repeatRule),
  'alertIntervalMin', alertIntervalMin,
  'blockAppSetId', blockAppSetId,
  'requireProof', ${jsonFlag('requireProof')},
  'allowLibraryProof', ${jsonFlag('allowLibraryProof')},
  'liveActivity', ${jsonFlag('liveActivity')}`;
