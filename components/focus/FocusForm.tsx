import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { startFocus } from '@/actions/focus';
import { AppSetRow } from '@/components/blocking/AppSetRow';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Group } from '@/components/ui/Group';
import { MinutesPicker } from '@/components/ui/MinutesPicker';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FOCUS_MINUTES } from '@/constants/limits';
import { useAction } from '@/hooks/use-action';
import { focusSchema } from '@/rules/schemas/focus';
import type { FocusFields } from '@/types/focus';

/** Starts from the last session's length and set. Strict is always a fresh choice. */
export function FocusForm({ last }: { last: FocusFields | undefined }): ReactNode {
  const run = useAction();
  const { control, handleSubmit } = useForm<FocusFields>({
    defaultValues: {
      plannedMin: last?.plannedMin ?? 25,
      appSetId: last?.appSetId ?? null,
      strict: false,
    },
    resolver: valibotResolver(focusSchema),
  });
  const minutes = useController({ control, name: 'plannedMin' });
  const appSet = useController({ control, name: 'appSetId' });
  const strict = useController({ control, name: 'strict' });
  const start = handleSubmit((fields) => run((app) => startFocus(app, fields)));

  return (
    <>
      <MinutesPicker
        label="Focus length"
        range={FOCUS_MINUTES}
        step={5}
        minutes={minutes.field.value}
        onChange={minutes.field.onChange}
      />
      <ErrorText message={minutes.fieldState.error?.message} />
      <Group>
        <AppSetRow
          value={appSet.field.value}
          onChange={appSet.field.onChange}
          error={appSet.fieldState.error?.message}
        />
        <SwitchRow
          icon="shield"
          title="Strict"
          caption="No pausing or ending early"
          value={strict.field.value}
          onChange={strict.field.onChange}
        />
      </Group>
      <Button variant="wide" title="Start" onPress={() => start()} />
    </>
  );
}
