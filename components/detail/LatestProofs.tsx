import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProofImage } from '@/components/proof/ProofImage';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { Wrap } from '@/components/ui/Wrap';
import { photoRoute } from '@/constants/routes';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useDatabase } from '@/hooks/use-database';
import { listLatestProofs } from '@/storage/proofs';

const SHOWN = 4;

export function LatestProofs({ reminderId }: { reminderId: string }): ReactNode {
  const formats = useTimeFormats();
  const proofs = listLatestProofs(useDatabase(), reminderId, SHOWN);
  if (proofs.length === 0) return null;
  return (
    <>
      <SectionTitle title="Latest proof" />
      <Wrap>
        {proofs.map(({ id, fileUri, capturedAt }) => (
          <Touchable
            key={id}
            label={`Photo from ${formats.dayAndTime(new Date(capturedAt))}`}
            onPress={() => router.navigate(photoRoute(id))}
          >
            <ProofImage fileUri={fileUri} style={styles.thumbnail} />
          </Touchable>
        ))}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 96 } });
