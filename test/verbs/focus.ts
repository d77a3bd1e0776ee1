import { endFocus, pauseFocus, resumeFocus, startFocus } from '@/actions/focus';
import type { Handset } from '@/test/phone';
import type { FocusFields } from '@/types/focus';

export function focusVerbs({ act }: Handset) {
  return {
    startFocus: (fields: Partial<FocusFields> = {}) =>
      act((app) => startFocus(app, { plannedMin: 25, appSetId: null, strict: false, ...fields })),
    pauseFocus: () => act(pauseFocus),
    resumeFocus: () => act(resumeFocus),
    endFocus: () => act(endFocus),
  };
}
