import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Ink, Tone } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  icon: IconName;
  title: string;
  caption?: string;
  captionInk?: Ink;
  tone?: Tone;
  accessory?: ReactNode;
  onPress?(): void;
  /** Controls that go under the title, at the row's full width. */
  children?: ReactNode;
}

/** One line of a `Group`. */
export function Row({
  icon,
  title,
  caption,
  captionInk = 'muted',
  tone,
  accessory,
  onPress,
  children,
}: RowProps): ReactNode {
  // At large text sizes the accessory drops under the words, rather than squeezing them.
  const minWidth = Math.min(88 * useWindowDimensions().fontScale, 240);
  const line = (
    <View style={styles.line}>
      <IconDisc icon={icon} tone={tone} />
      <View style={[styles.words, { minWidth }]}>
        <Text ink={tone === 'error' ? 'error' : 'text'}>{title}</Text>
        {caption !== undefined && (
          <Text variant="meta" ink={captionInk}>
            {caption}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );

  if (onPress) {
    return (
      <Touchable
        label={caption ? `${title}, ${caption}` : title}
        onPress={onPress}
        style={styles.row}
      >
        {line}
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {line}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.m, padding: SPACE.m },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
});
