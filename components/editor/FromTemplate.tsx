import { useState, type ReactNode } from 'react';
import { TemplateCard } from '@/components/templates/TemplateCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { useDatabase } from '@/hooks/use-database';
import { listTemplates } from '@/storage/templates';
import type { Template } from '@/types/template';

interface FromTemplateProps {
  onChoose(template: Template): void;
}

export function FromTemplate({ onChoose }: FromTemplateProps): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function choose(template: Template): void {
    setOpen(false);
    onChoose(template);
  }

  return (
    <Wrap>
      <Button variant="raised" title="From template" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Templates" closeTitle="Close" onClose={() => setOpen(false)}>
          <Choices onChoose={choose} />
        </Sheet>
      )}
    </Wrap>
  );
}

function Choices({ onChoose }: FromTemplateProps): ReactNode {
  const templates = listTemplates(useDatabase());
  if (templates.length === 0) {
    return (
      <EmptyState
        icon="copy"
        heading="No templates yet"
        text="Fill in a reminder, then tap Save as template."
      />
    );
  }
  return (
    <List
      data={templates}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TemplateCard template={item} onPress={() => onChoose(item)} />}
    />
  );
}
