import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { NoticeBanner, ProblemBanner } from './Messages';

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
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView edges={isAboveTabBar ? ['top'] : ['top', 'bottom']} style={styles.page}>
      {header}
      {isFocused && <ProblemBanner />}
      <View style={styles.body}>
        {children}
        <View style={styles.overlay}>
          {isFocused && <NoticeBanner />}
          {floating}
        </View>
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { gap: SPACE.xs, paddingHorizontal: GUTTER, paddingTop: SPACE.s, paddingBottom: SPACE.m },
}));
