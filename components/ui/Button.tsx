import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Partial<TouchableProps> {
  title: string;
  variant?: 'wide' | 'raised' | 'quiet';
  tone?: Tone;
  busy?: boolean;
}

export function Button({
  title,
  label = title,
  variant = 'quiet',
  tone = 'primary',
  busy,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const backgroundColor = { wide: colors[tone], raised: colors.raised, quiet: undefined }[variant];
  const color = variant === 'wide' ? colors.on[tone] : colors[tone];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      style={[styles.pill, styles[variant], { backgroundColor }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={color} />
      ) : (
        <Text variant="strong" centred style={{ color }}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: RADIUS.pill, paddingVertical: SPACE.s },
  wide: { minHeight: 56, paddingHorizontal: SPACE.xxl },
  raised: { paddingHorizontal: SPACE.l },
  quiet: { paddingHorizontal: SPACE.m },
});
