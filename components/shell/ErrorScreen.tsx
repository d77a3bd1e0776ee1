import type { ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/use-theme';
import { messageOf } from '@/utils/errors';

interface ErrorScreenProps {
  heading: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorScreen({ heading, error, onRetry }: ErrorScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.page}>
        <ScrollBody>
          <EmptyState icon="alert-triangle" heading={heading} text={messageOf(error)}>
            <Button variant="wide" title="Try again" onPress={onRetry} />
          </EmptyState>
          <Text variant="meta" ink="muted" centred>
            Nothing has been erased. To lift a block meanwhile, turn off Dogged under Screen Time in
            the Settings app.
          </Text>
        </ScrollBody>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
