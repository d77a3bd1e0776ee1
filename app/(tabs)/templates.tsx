import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { createFromTemplate } from '@/actions/templates';
import { TemplateCard } from '@/components/templates/TemplateCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TitleHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/hooks/use-database';
import { listTemplates } from '@/storage/templates';
import type { Template } from '@/types/template';

export default function TemplatesScreen(): ReactNode {
  const run = useAction();
  const templates = listTemplates(useDatabase());
  const create = (): void => router.navigate('/template-editor');

  function renderTemplate({ item: template }: { item: Template }): ReactElement {
    const { id, name } = template;
    return (
      <TemplateCard
        template={template}
        onPress={() => router.navigate({ pathname: '/template-editor', params: { id } })}
        accessory={
          <Button
            variant="raised"
            title="Use"
            label={`Use ${name}`}
            onPress={() => run((app) => createFromTemplate(app, id))}
          />
        }
      />
    );
  }

  return (
    <Screen
      header={
        <TitleHeader
          title="Templates"
          right={<IconButton icon="plus" label="New template" onPress={create} />}
        />
      }
    >
      {templates.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="copy"
            heading="No templates yet"
            text="Save a routine once, then set it with one tap."
          >
            <Button variant="wide" title="Create" onPress={create} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <List data={templates} keyExtractor={({ id }) => id} renderItem={renderTemplate} />
      )}
    </Screen>
  );
}
