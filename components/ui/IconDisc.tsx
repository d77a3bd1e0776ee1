import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  /** In the tone itself, not its tint. */
  solid?: boolean;
}

export function IconDisc({ icon, size = 36, tone = 'primary', solid }: IconDiscProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = solid
    ? { ground: colors[tone], ink: colors.on[tone] }
    : colors.tints[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={icon} size={Math.max(20, Math.round(size * 0.45))} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
