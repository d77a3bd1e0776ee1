import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

/** Where a link leads once the thing that it names is gone. */
export function Missing({ heading, text }: { heading: string; text: string }): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState icon="slash" heading={heading} text={text}>
          <Button
            variant="wide"
            title="Back"
            onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
