import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';

/** A screen's scrolling contents, with the focused field kept above the keyboard. */
export function ScrollBody(props: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.m,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.xl,
  },
});
