import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';

/** Left on, FlashList would hide a row that arrives at the top, such as a newly overdue one. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A list that mounts only the rows in view. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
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
