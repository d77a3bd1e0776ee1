import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { deleteProof } from '@/actions/proofs';
import { ProofImage } from '@/components/proof/ProofImage';
import { Missing } from '@/components/shell/Missing';
import { Button } from '@/components/ui/Button';
import { BarHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useConfirm } from '@/hooks/use-confirm';
import { findProof } from '@/storage/proofs';

export default function PhotoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const app = useApp();
  const run = useAction();
  const confirm = useConfirm();
  const formats = useTimeFormats();
  const proof = useMemo(() => findProof(app.db, id), [app, id]);
  if (!proof) return <Missing heading="This photo is gone" text="It has been deleted." />;

  async function remove(): Promise<void> {
    const message = 'The reminder still counts as done.';
    if (!(await confirm({ title: 'Delete this photo?', message, action: 'Delete' }))) return;
    deleteProof(app, id);
    router.back();
  }

  const how = proof.source === 'camera' ? 'Taken' : 'Chosen from the library';
  return (
    <Screen
      header={
        <BarHeader
          title="Proof"
          right={<Button title="Delete" tone="error" onPress={() => run(remove)} />}
        />
      }
    >
      <ScrollBody>
        <ProofImage
          fileUri={proof.fileUri}
          style={[styles.photo, { aspectRatio: proof.width / proof.height }]}
        />
        <Text variant="meta" ink="muted" centred>
          {`${how} ${formats.dayAndTime(new Date(proof.capturedAt))}`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%' } });
