import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tint } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { Text } from './Text';

export function Badge({ text, tint }: { text: string; tint: Tint }): ReactNode {
  const { ground, ink } = useColors().tints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      <Text variant="badge" style={{ color: ink }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
  },
});
