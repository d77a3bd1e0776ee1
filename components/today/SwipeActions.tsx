import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';

const WIDTH = 80;

interface SwipeActionsProps {
  enabled: boolean;
  onComplete(): void;
  onDelete(): void;
  children: ReactNode;
}

/** Right completes and left deletes. The row springs back either way. */
export function SwipeActions({
  enabled,
  onComplete,
  onDelete,
  children,
}: SwipeActionsProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);

  function act(direction: SwipeDirection): void {
    swipeable.current?.close();
    void impactAsync(ImpactFeedbackStyle.Medium);
    if (direction === SwipeDirection.RIGHT) onComplete();
    else onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      leftThreshold={WIDTH}
      rightThreshold={WIDTH}
      overshootFriction={8}
      renderLeftActions={() => <Underlay icon="check" tone="success" />}
      renderRightActions={() => <Underlay icon="trash-2" tone="error" />}
      onSwipeableWillOpen={act}
    >
      {children}
    </Swipeable>
  );
}

function Underlay({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.underlay, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} size={24} color={colors.on[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {
    width: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
