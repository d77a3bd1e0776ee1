import { useState, type ReactNode } from 'react';
import { createAppSet, pickAppsForNewSet } from '@/actions/app-sets';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useSlowAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import type { Selection } from '@/types/app-set';
import { NameSheet } from './NameSheet';

/** Opens the system's picker, then asks for a name. */
export function NewAppSetButton({
  onCreated,
  ...button
}: ButtonProps & { onCreated?(id: string): void }): ReactNode {
  const app = useApp();
  const [run] = useSlowAction();
  const [selection, setSelection] = useState<Selection | null>(null);

  function create(name: string, picked: Selection): void {
    const id = createAppSet(app, name, picked);
    onCreated?.(id);
  }

  return (
    <>
      <Button
        {...button}
        onPress={() => run(async () => setSelection(await pickAppsForNewSet(app)))}
      />
      {selection && (
        <NameSheet
          title="Name this set"
          name=""
          counts={selection}
          onSave={(name) => create(name, selection)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
