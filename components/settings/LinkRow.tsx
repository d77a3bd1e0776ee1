import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';

export function LinkRow({ route, ...row }: RowProps & { route: string }): ReactNode {
  return (
    <Row
      {...row}
      accessory={<Icon name="chevron-right" />}
      onPress={() => router.navigate(route)}
    />
  );
}
