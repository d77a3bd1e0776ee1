import { createContext, use } from 'react';
import type { Tone } from '@/constants/colors';

export interface Question {
  title: string;
  message: string;
  action: string;
  /** What the other button says, if not Cancel. */
  decline?: string;
  /** The action's colour, if not error. */
  tone?: Tone;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('There is no ConfirmDialog above this view');
  return confirm;
}
