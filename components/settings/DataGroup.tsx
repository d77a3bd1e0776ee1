import type { ReactNode } from 'react';
import type { App } from '@/actions/app';
import { deleteAllData } from '@/actions/erase';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';

export function DataGroup(): ReactNode {
  const run = useAction();
  const confirm = useConfirm();

  async function erase(app: App): Promise<void> {
    const message =
      'Every reminder, photo, template, app set and session goes for good. Your subscription stays.';
    if (await confirm({ title: 'Delete all data?', message, action: 'Delete everything' }))
      await deleteAllData(app);
  }

  return (
    <Group>
      <Row
        icon="smartphone"
        title="Only on this phone"
        caption="Your data is not backed up. Uninstalling Dogged or moving to a new phone loses it."
      />
      <Row icon="trash-2" tone="error" title="Delete all data" onPress={() => run(erase)} />
    </Group>
  );
}
