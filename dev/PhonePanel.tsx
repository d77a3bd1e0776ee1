import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { useEffect, useReducer, type ReactNode } from 'react';
import type { FakeIphone } from '@/test/fakes/iphone';
import { formatMinutes } from '@/utils/format';
import { STORE_MODES } from './fake-billing';
import { MADE_UP_APPS } from './preview-iphone';

const JUMPS_MIN = [1, 5, 30, 60, 24 * 60];

/** What the rest of the phone would be showing. */
export function PhonePanel({ iphone }: { iphone: FakeIphone }): ReactNode {
  const { clock, notificationCentre, screenTime, widgetKit, activityKit, billing } = iphone;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, 200);
    return () => clearInterval(timer);
  }, []);
  const delivered = [...notificationCentre.delivered.values()].sort((a, b) => +b.at - +a.at);

  return (
    <aside
      style={{ flex: '0 1 320px', padding: '0 16px', color: '#EEE', font: '13px/1.7 system-ui' }}
    >
      <Part title="Clock">
        <div>{format(clock.now(), 'EEE d MMM HH:mm:ss')}</div>
        {JUMPS_MIN.map((minutes) => (
          <button key={minutes} onClick={() => clock.advanceTo(addMinutes(clock.now(), minutes))}>
            +{formatMinutes(minutes)}
          </button>
        ))}
      </Part>
      <Part title="Store">
        {STORE_MODES.map((mode) => (
          <button
            key={mode}
            disabled={mode === billing.mode()}
            onClick={() => billing.switchTo(mode)}
          >
            {mode}
          </button>
        ))}
      </Part>
      <Part title="Apps">
        {MADE_UP_APPS.map((name) => (
          <div key={name}>{`${name}: ${screenTime.isBlocked(name) ? 'blocked' : 'free'}`}</div>
        ))}
      </Part>
      <Part title="Widget">
        {widgetKit.showing().rows.map(({ url, title, state }) => (
          <div key={url}>{`${title}: ${state}`}</div>
        ))}
      </Part>
      <Part title="Live Activities">
        {activityKit.showing().map(({ url, title, staleAt }) => (
          <div key={url}>{`${title}: ${format(staleAt, 'HH:mm:ss')}`}</div>
        ))}
      </Part>
      <Part title="Alerts delivered">
        {delivered.map(({ at, notification }) => (
          <div role="listitem" key={notification.id}>
            <button
              onClick={() => notificationCentre.respond(notification)}
            >{`${format(at, 'HH:mm')} ${notification.title}`}</button>
            {notification.ios?.categoryId &&
              ['done', 'snooze'].map((action) => (
                <button
                  key={action}
                  onClick={() => notificationCentre.respond(notification, action)}
                >
                  {action}
                </button>
              ))}
          </div>
        ))}
      </Part>
    </aside>
  );
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h4 style={{ margin: '12px 0 0' }}>{title}</h4>
      {children}
    </section>
  );
}
