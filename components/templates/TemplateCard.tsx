import type { ReactNode } from 'react';
import { OptionIcons } from '@/components/reminders/OptionIcons';
import { WeekdayDots } from '@/components/reminders/WeekdayDots';
import { describeRepeat } from '@/components/reminders/words';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useTimeFormats } from '@/hooks/use-calendar';
import { fromTimeOfDay } from '@/rules/time';
import type { Template } from '@/types/template';
import { capitalize } from '@/utils/format';

interface TemplateCardProps {
  template: Template;
  accessory?: ReactNode;
  onPress(): void;
}

export function TemplateCard({ template, accessory, onPress }: TemplateCardProps): ReactNode {
  const { name, category, timeOfDay, repeatRule } = template;
  const time = useTimeFormats().time(fromTimeOfDay(timeOfDay));
  const spoken = [name, capitalize(category), time, repeatRule && describeRepeat(repeatRule)];
  return (
    <Card
      tone="primary"
      press={{ label: spoken.filter(Boolean).join('. '), onPress }}
      accessory={accessory}
    >
      <Text variant="strong">{name}</Text>
      <Wrap>
        <Text variant="meta" ink="muted">
          {time}
        </Text>
        <OptionIcons options={template} />
      </Wrap>
      <Wrap>
        <Badge tint="primary" text={capitalize(category)} />
        <WeekdayDots rule={repeatRule} />
      </Wrap>
    </Card>
  );
}
