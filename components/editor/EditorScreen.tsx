import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  FormProvider,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { BarHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SPACE } from '@/constants/layout';
import { useSlowAction } from '@/hooks/use-action';
import { useDraftGuard } from '@/hooks/use-draft-guard';
import { FieldOffsets } from './Field';

interface EditorScreenProps<Fields extends FieldValues> {
  title: string;
  form: UseFormReturn<Fields>;
  /** Both resolve to false if the user thought better of it. */
  onSave(fields: Fields): Promise<boolean>;
  deletion?: { title: string; onDelete(): Promise<boolean> };
  children: ReactNode;
}

/** What both editors do around their fields: Save, Delete, and asking before a draft is lost. */
export function EditorScreen<Fields extends FieldValues>({
  title,
  form,
  onSave,
  deletion,
  children,
}: EditorScreenProps<Fields>): ReactNode {
  const [run] = useSlowAction();
  const navigation = useNavigation();
  const scroll = useRef<ScrollView>(null);
  const [offsets] = useState(() => new Map<string, number>());
  const [ending, setEnding] = useState<'saved' | 'deleted' | null>(null);
  useDraftGuard(form.formState.isDirty && !ending, {
    title: 'Discard changes?',
    message: "What you've entered here will be lost.",
    action: 'Discard',
    decline: 'Keep editing',
  });

  useEffect(() => {
    if (!ending) return;
    const isOverDetail = navigation.getState()?.routes.at(-2)?.name === 'reminder/[id]';
    router.dismiss(ending === 'deleted' && isOverDetail ? 2 : 1);
  }, [ending, navigation]);

  function scrollToFirst(errors: FieldErrors<Fields>): void {
    const top = Math.min(...Object.keys(errors).map((name) => offsets.get(name) ?? 0));
    scroll.current?.scrollTo({ y: Math.max(0, top - SPACE.l) });
  }

  function save(): Promise<void> {
    return form.handleSubmit(async (fields) => {
      if (await onSave(fields)) setEnding('saved');
    }, scrollToFirst)();
  }

  async function remove(): Promise<void> {
    if (await deletion?.onDelete()) setEnding('deleted');
  }

  const cancelButton = <Button title="Cancel" onPress={() => router.back()} />;
  const saveButton = <Button title="Save" disabled={ending !== null} onPress={() => run(save)} />;
  return (
    <Screen header={<BarHeader title={title} left={cancelButton} right={saveButton} />}>
      <ScrollBody ref={scroll}>
        <FormProvider {...form}>
          <FieldOffsets value={offsets}>{children}</FieldOffsets>
        </FormProvider>
        {deletion && <Button title={deletion.title} tone="error" onPress={() => run(remove)} />}
      </ScrollBody>
    </Screen>
  );
}
