import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';

/** How far down the form each field starts, by name. */
export const FieldOffsets = createContext(new Map<string, number>());

/** Marks where a field is, so that Save can scroll to its error. It must not be nested in a view. */
export function Field({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const offsets = use(FieldOffsets);
  return (
    <View
      style={styles.field}
      onLayout={({ nativeEvent }) => offsets.set(name, nativeEvent.layout.y)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
