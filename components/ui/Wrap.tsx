import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';

/** A row that runs on to further lines when its contents, or the text size, need them. */
export function Wrap({ centred, style, ...props }: ViewProps & { centred?: boolean }): ReactNode {
  return <View style={[styles.row, centred && styles.centred, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.s },
  centred: { justifyContent: 'center' },
});
