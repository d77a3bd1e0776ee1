import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useClock } from '@/hooks/use-clock';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { focusSecondsLeft } from '@/rules/focus';
import type { FocusSession } from '@/types/focus';
import { formatTimer } from '@/utils/format';

export function FocusClock({ session }: { session: FocusSession }): ReactNode {
  const styles = useStyles();
  const tone = session.state === 'paused' ? 'tertiary' : 'primary';
  const backgroundColor = useColors()[tone];
  const secondsLeft = useClock((now) => focusSecondsLeft(session, now));
  const progress = Math.max(0, 1 - secondsLeft / (session.plannedMin * 60));
  const growing = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress, { duration: 1000, easing: Easing.linear }) }],
  }));

  return (
    <>
      <Text variant="clock" role="timer" ink={tone} centred>
        {formatTimer(secondsLeft)}
      </Text>
      <View aria-hidden style={styles.track}>
        <Animated.View style={[styles.bar, { backgroundColor }, growing]} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderRadius: RADIUS.pill,
  },
  bar: { flex: 1, transformOrigin: 'left' },
}));
