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
        aria-label={row.title}
        aria-disabled={disabled}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: primary, false: edge }}
      />
    </View>
  );
  return <Row {...row} accessory={toggle} />;
}
