import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  heading: string;
  text: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, heading, text, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.middle}>
      <Icon name={icon} size={64} />
      <Text variant="heading" centred>
        {heading}
      </Text>
      <Text ink="muted" centred style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
  },
  text: { marginBottom: SPACE.m },
});
