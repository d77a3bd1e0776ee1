import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import { IconButton } from './IconButton';
import { MaxTextScale, Text } from './Text';

const BAR_TEXT_SCALE = 1.3;

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  right?: ReactNode;
}

/** The large title of a tab. */
export function TitleHeader({ title, subtitle, right }: TitleHeaderProps): ReactNode {
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View style={[styles.header, styles.large]}>
        <View style={styles.middle}>
          <Text variant="title">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="meta" ink="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {right}
      </View>
    </MaxTextScale>
  );
}

interface BarHeaderProps {
  title?: string;
  /** Back, unless something else is given. */
  left?: ReactNode;
  right?: ReactNode;
}

/** The bar of a pushed screen or a sheet. */
export function BarHeader({ title, left, right }: BarHeaderProps): ReactNode {
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View style={styles.header}>
        <View style={styles.left}>
          {left ?? <IconButton icon="chevron-left" label="Back" onPress={() => router.back()} />}
        </View>
        <View style={styles.middle}>
          {title !== undefined && (
            <Text variant="heading" centred>
              {title}
            </Text>
          )}
        </View>
        <View style={styles.right}>{right}</View>
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    padding: SPACE.s,
  },
  large: { paddingLeft: GUTTER, paddingTop: SPACE.l, minHeight: 68 },
  middle: { flex: 1 },
  left: { minWidth: 74, alignItems: 'flex-start' },
  right: { minWidth: 74, alignItems: 'flex-end' },
});
