import type { ReactNode } from 'react';
import { LegalPage } from '@/components/paywall/LegalPage';

const PRIVACY = {
  'On this phone':
    'Dogged has no accounts, server, advertising or analytics. Your reminders, templates, sessions and photos are stored only on this phone, and are marked to be left out of its backups.',
  'Who can see a title':
    "A reminder's title appears in its alerts, in widgets, in Live Activities and on blocked apps, so it can show on your Lock Screen. Its notes never do.",
  Photos:
    'A proof is saved without location data, and is not added to your photo library. From the library Dogged sees only the photo that you pick.',
  'Screen Time':
    'iOS gives Dogged anonymous tokens for the apps that you choose. Dogged keeps no names of apps and no record of how you use them.',
  Purchases: 'Apple handles payment. Dogged learns only which plan you have and when it ends.',
  'Crash reports':
    'Diagnostics are off until you turn them on. A report holds the kind of error, where in the code it happened, and version numbers. It leaves the phone only if you share it.',
  Deleting:
    'Delete all data, in Settings, removes what you have stored. So does uninstalling Dogged.',
};

export default function PrivacyScreen(): ReactNode {
  return <LegalPage title="Privacy" sections={PRIVACY} />;
}
