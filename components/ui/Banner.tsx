import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tint } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { MaxTextScale, Text } from './Text';
import { Touchable } from './Touchable';

const BESIDE_BUTTONS_TEXT_SCALE = 1.7;

interface BannerProps {
  tint: Tint;
  icon?: IconName;
  text: string;
  action?: { title: string; label?: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  tint,
  icon = 'alert-circle',
  text,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { ground, ink } = useColors().tints[tint];
  const maxScale = Math.min(use(MaxTextScale), BESIDE_BUTTONS_TEXT_SCALE);
  return (
    <MaxTextScale value={maxScale}>
      <View style={[styles.banner, { backgroundColor: ground }]}>
        <Icon name={icon} color={ink} />
        <Text variant="meta" style={[styles.text, { color: ink }]}>
          {text}
        </Text>
        {action && (
          <Touchable
            label={action.label ?? action.title}
            onPress={action.onPress}
            style={styles.button}
          >
            <Text variant="strong" style={{ color: ink }}>
              {action.title}
            </Text>
          </Touchable>
        )}
        {onDismiss && (
          <Touchable label="Dismiss" onPress={onDismiss} style={styles.button}>
            <Icon name="x" color={ink} />
          </Touchable>
        )}
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, padding: SPACE.m },
  button: { alignItems: 'center', paddingHorizontal: SPACE.s },
});
