import type { ReactNode } from 'react';
import { LegalPage } from '@/components/paywall/LegalPage';

const TERMS = {
  Licence:
    "Dogged is licensed to you under Apple's standard Licensed Application End User License Agreement.",
  Subscription:
    'Creating or editing anything needs a subscription. Its price, period and any free trial are shown before you buy, and Apple charges your Apple Account.',
  Renewal:
    'A subscription or trial renews automatically unless you cancel at least 24 hours before it ends. Cancel with Manage in Settings. Apple handles refunds.',
  'If it ends':
    'Your data is kept, and your reminders keep alerting and blocking. You can still complete, snooze and delete them without paying.',
  'What iOS decides':
    'iOS delivers alerts and applies blocks, and it may delay, mute or drop them. Do not rely on Dogged alone where a missed reminder could cause harm.',
};

export default function TermsScreen(): ReactNode {
  return <LegalPage title="Terms" sections={TERMS} />;
}
