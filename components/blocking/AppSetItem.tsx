import { useState, type ReactNode } from 'react';
import { chooseAppsAgain, deleteAppSet, renameAppSet, usesOfAppSet } from '@/actions/app-sets';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Wrap } from '@/components/ui/Wrap';
import { useSlowAction } from '@/hooks/use-action';
import { useApp, useAppState } from '@/hooks/use-app';
import { useConfirm } from '@/hooks/use-confirm';
import type { AppSet, AppSetUse } from '@/types/app-set';
import { formatSelection } from '@/utils/format';
import { InUseSheet } from './InUseSheet';
import { NameSheet } from './NameSheet';

/** A set in the App Sets list, with its menu. */
export function AppSetItem({ appSet }: { appSet: AppSet }): ReactNode {
  const { id, name, needsPick } = appSet;
  const app = useApp();
  const [run] = useSlowAction();
  const confirm = useConfirm();
  const hasAccess = useAppState((state) => state.screenTimeAccess === 'granted');
  const [isMenuOpen, setMenuOpen] = useState(needsPick);
  const [isRenaming, setRenaming] = useState(false);
  const [uses, setUses] = useState<AppSetUse[]>([]);

  async function remove(): Promise<void> {
    const found = usesOfAppSet(app, id);
    setUses(found);
    if (found.length > 0) return;
    const message = `Nothing uses “${name}”.`;
    if (await confirm({ title: 'Delete this set?', message, action: 'Delete' }))
      deleteAppSet(app, id);
  }

  return (
    <Row
      icon={needsPick ? 'unlock' : 'lock'}
      title={name}
      caption={needsPick ? 'Choose apps again' : formatSelection(appSet)}
      captionInk={needsPick ? 'error' : 'muted'}
      accessory={
        <IconButton
          icon="more-horizontal"
          label={`Options for ${name}`}
          aria-expanded={isMenuOpen}
          onPress={() => setMenuOpen(!isMenuOpen)}
        />
      }
    >
      {isMenuOpen && (
        <Wrap>
          <Button
            title="Choose apps"
            disabled={!hasAccess}
            onPress={() => run(() => chooseAppsAgain(app, id))}
          />
          <Button title="Rename" onPress={() => setRenaming(true)} />
          <Button title="Delete" tone="error" onPress={() => run(remove)} />
        </Wrap>
      )}
      {isRenaming && (
        <NameSheet
          title="Rename set"
          name={name}
          counts={appSet}
          onSave={(newName) => renameAppSet(app, id, newName)}
          onClose={() => setRenaming(false)}
        />
      )}
      {uses.length > 0 && <InUseSheet name={name} uses={uses} onClose={() => setUses([])} />}
    </Row>
  );
}
