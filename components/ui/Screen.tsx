import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/constants/layout';
import { useIsInTabs } from '@/hooks/use-is-in-tabs';
import { themedStyles } from '@/hooks/use-theme';
import { NoticeBanner, ProblemBanner } from './Messages';
import { MaxTextScale } from './Text';

/** Any larger, and what is pinned would leave the contents no room on a small phone. */
const PINNED_TEXT_SCALE = 1.5;

interface ScreenProps {
  header?: ReactNode;
  /** A `ScrollBody` or a `List`. */
  children: ReactNode;
  /** Floats over the bottom of the contents. */
  floating?: ReactNode;
  /** Pinned under the contents. */
  footer?: ReactNode;
}

export function Screen({ header, children, floating, footer }: ScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isAboveTabBar = useIsInTabs();
  return (
    <SafeAreaView edges={isAboveTabBar ? ['top'] : ['top', 'bottom']} style={styles.page}>
      {header}
      <MaxTextScale value={PINNED_TEXT_SCALE}>{isFocused && <ProblemBanner />}</MaxTextScale>
      <View style={styles.body}>
        {children}
        <View style={styles.overlay}>
          <MaxTextScale value={PINNED_TEXT_SCALE}>{isFocused && <NoticeBanner />}</MaxTextScale>
          {floating}
        </View>
      </View>
      {footer && (
        <View style={styles.footer}>
          <MaxTextScale value={PINNED_TEXT_SCALE}>{footer}</MaxTextScale>
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { gap: SPACE.xs, paddingHorizontal: GUTTER, paddingTop: SPACE.s, paddingBottom: SPACE.m },
}));
