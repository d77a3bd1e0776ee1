import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTimeFormats } from '@/hooks/use-calendar';
import type { FocusSession } from '@/types/focus';
import { capitalize, formatMinutes } from '@/utils/format';

export function RecentSessions({ sessions }: { sessions: FocusSession[] }): ReactNode {
  const formats = useTimeFormats();
  return (
    <>
      <SectionTitle title="Recent sessions" />
      {sessions.length === 0 && <Text ink="muted">No sessions yet</Text>}
      <Group>
        {sessions.map(({ id, plannedMin, strict, startedAt, state }) => (
          <Row
            key={id}
            icon={strict ? 'shield' : 'target'}
            title={strict ? `${formatMinutes(plannedMin)}, strict` : formatMinutes(plannedMin)}
            caption={capitalize(formats.dayAndTime(new Date(startedAt)))}
            accessory={
              state === 'completed' ? (
                <Badge tint="success" text="Completed" />
              ) : (
                <Badge tint="tertiary" text="Ended early" />
              )
            }
          />
        ))}
      </Group>
    </>
  );
}
