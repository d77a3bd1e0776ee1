import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'accessory' | 'onPress'> {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps): ReactNode {
  const { primary, edge } = useColors();
  const toggle = (
    <View>
      <Switch
        // A switch passes `aria-label` on as it is, and iOS never sees it.
        accessibilityLabel={row.title}
        accessibilityState={{ disabled }}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: primary, false: edge }}
      />
    </View>
  );
  return <Row {...row} accessory={toggle} />;
}
