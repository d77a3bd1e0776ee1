import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useOpenDraft } from '@/hooks/use-draft-guard';
import type { SelectionCounts } from '@/types/app-set';
import { messageOf } from '@/utils/errors';
import { formatSelection } from '@/utils/format';

interface NameSheetProps {
  title: string;
  name: string;
  counts: SelectionCounts;
  /** If it throws, the sheet stays open and says why. */
  onSave(name: string): void;
  onClose(): void;
}

export function NameSheet({ title, name, counts, onSave, onClose }: NameSheetProps): ReactNode {
  const [typed, setTyped] = useState(name);
  const [error, setError] = useState<string>();
  useOpenDraft();

  function save(): void {
    try {
      onSave(typed);
      onClose();
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  return (
    <Sheet
      holdsInput
      title={title}
      onClose={onClose}
      right={<Button title="Save" label="Save name" onPress={save} />}
    >
      <ScrollBody>
        <TextField
          label="Name"
          placeholder="Social, games, news…"
          autoFocus
          returnKeyType="done"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={save}
          error={error}
        />
        <Text variant="meta" ink="muted">
          {formatSelection(counts)}
        </Text>
      </ScrollBody>
    </Sheet>
  );
}
