import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Group } from '@/components/ui/Group';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import type { AppSetUse } from '@/types/app-set';
import { capitalize } from '@/utils/format';

const ICONS = { reminder: 'bell', template: 'copy', focus: 'target' } as const;

interface InUseSheetProps {
  name: string;
  uses: AppSetUse[];
  onClose(): void;
}

export function InUseSheet({ name, uses, onClose }: InUseSheetProps): ReactNode {
  return (
    <Sheet title="Set in use" closeTitle="Close" onClose={onClose}>
      <List
        data={uses}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text style={styles.reason}>{`“${name}” can't be deleted while these use it:`}</Text>
        }
        renderItem={({ item }) => (
          <Group>
            <Row icon={ICONS[item.kind]} title={item.name} caption={capitalize(item.kind)} />
          </Group>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reason: { paddingVertical: SPACE.l } });
