import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { BarHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

interface LegalPageProps {
  title: string;
  /** Paragraphs, by heading. */
  sections: Record<string, string>;
}

export function LegalPage({ title, sections }: LegalPageProps): ReactNode {
  return (
    <Screen
      header={
        <BarHeader title={title} left={<Button title="Close" onPress={() => router.back()} />} />
      }
    >
      <ScrollBody>
        {Object.entries(sections).map(([heading, paragraph]) => (
          <Fragment key={heading}>
            <SectionTitle title={heading} />
            <Text>{paragraph}</Text>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
