import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';

/**
 * A list that mounts only the rows near the screen. It is not FlashList, which can crash when a list
 * shrinks (Shopify/flash-list#2291), as Today does at every completion.
 */
export function List<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      windowSize={5}
      {...props}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl },
  gap: { height: SPACE.s },
});
