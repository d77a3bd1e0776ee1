import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Ink } from '@/constants/colors';
import { useColors } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  ink?: Ink;
  centred?: boolean;
}

/** Caps Dynamic Type where words would start to break. What cannot scroll sets a lower cap. */
export const MaxTextScale = createContext(2.7);

/** Everything wraps at large text sizes, except clocks, which shrink to stay on one line. */
export function Text({
  variant = 'body',
  ink = 'text',
  centred,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useColors()[ink];
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxTextScale)}
      {...VARIANT_PROPS[variant]}
      style={[variants[variant], { color }, centred && styles.centred, style]}
      {...props}
    />
  );
}

const VARIANT_PROPS: Partial<Record<keyof typeof variants, NativeTextProps>> = {
  clock: { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 },
  title: { role: 'heading', dynamicTypeRamp: 'title1' },
  heading: { role: 'heading', dynamicTypeRamp: 'title2' },
  section: { role: 'heading' },
};

const variants = StyleSheet.create({
  clock: { fontSize: 72, fontWeight: '300', fontVariant: ['tabular-nums'] },
  title: { fontSize: 28 },
  heading: { fontSize: 22 },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  meta: { fontSize: 14, fontWeight: '500' },
  section: { fontSize: 14, fontWeight: '600', textTransform: 'uppercase', letterSpacing: 0.5 },
  badge: { fontSize: 12, fontWeight: '600' },
});

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
