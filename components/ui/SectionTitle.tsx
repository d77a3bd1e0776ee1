import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Text } from './Text';
import { Wrap } from './Wrap';

export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Wrap style={styles.above}>
      <Text variant="section" ink="muted">
        {title}
      </Text>
      {children}
    </Wrap>
  );
}

const styles = StyleSheet.create({ above: { paddingTop: SPACE.m } });
