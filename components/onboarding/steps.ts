import type { App } from '@/actions/app';
import { askForNotifications, askForScreenTime } from '@/actions/permissions';
import type { IconName } from '@/components/ui/Icon';
import { SILENT_MODE_NOTE } from '@/constants/labels';
import type { Permission } from '@/types/permission';

interface Step {
  icon: IconName;
  heading: string;
  text: string;
  points?: { icon: IconName; title: string; caption: string }[];
  permission?: { button: string; ifRefused: string; ask(app: App): Promise<Permission> };
}

export const STEPS: Step[] = [
  {
    icon: 'trending-up',
    heading: "Reminders you can't ignore",
    text: 'Once one is overdue, Dogged goes as far as you ask it to.',
    points: [
      { icon: 'bell', title: 'It keeps alerting', caption: 'Until you complete or snooze it' },
      { icon: 'lock', title: 'It blocks apps', caption: 'The ones that distract you' },
      { icon: 'camera', title: 'It asks for proof', caption: 'No photo, not done' },
    ],
  },
  {
    icon: 'bell',
    heading: 'Let Dogged ring',
    text: `Alerts keep coming with the app closed. ${SILENT_MODE_NOTE}`,
    permission: {
      button: 'Allow notifications',
      ifRefused: 'Without notifications nothing will ring. You can allow them later in Settings.',
      ask: askForNotifications,
    },
  },
  {
    icon: 'lock',
    heading: 'Let Dogged block apps',
    text: 'Screen Time keeps the apps you choose shut while a reminder is overdue or you are focusing.',
    permission: {
      button: 'Allow Screen Time',
      ifRefused: 'Without Screen Time no app can be blocked. You can allow it later in Settings.',
      ask: askForScreenTime,
    },
  },
];
