import type { ReactNode } from 'react';
import { chooseAppsAgain } from '@/actions/app-sets';
import { askForScreenTime } from '@/actions/permissions';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ErrorText } from '@/components/ui/ErrorText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { NEEDS_SCREEN_TIME } from '@/constants/labels';
import { useSlowAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { NO_SET_CHOSEN } from '@/rules/schemas/app-set';
import { NewAppSetButton } from './NewAppSetButton';

interface AppSetRowProps {
  value: string | null;
  error: string | undefined;
  onChange(appSetId: string | null): void;
}

/** The block switch and its choice of set, for the editors and Focus. */
export function AppSetRow({ value, error, onChange }: AppSetRowProps): ReactNode {
  const [run] = useSlowAction();
  const appSets = useAppState((state) => state.appSets);
  const hasAccess = useAppState((state) => state.screenTimeAccess === 'granted');
  const names = new Map(appSets.map(({ id, name }) => [id, name]));
  const chosen = appSets.find(({ id }) => id === value);
  const obviousChoice = appSets.length === 1 ? appSets[0].id : NO_SET_CHOSEN;

  return (
    <SwitchRow
      icon="lock"
      title="Block apps"
      caption={hasAccess ? undefined : NEEDS_SCREEN_TIME}
      // If access goes while no set is chosen, turning the switch off is the only way to save.
      disabled={!hasAccess && value !== NO_SET_CHOSEN}
      value={value !== null}
      onChange={(isOn) => onChange(isOn ? obviousChoice : null)}
    >
      {!hasAccess && (
        <Button variant="raised" title="Allow Screen Time" onPress={() => run(askForScreenTime)} />
      )}
      {hasAccess && value !== null && (
        <Chips<string>
          label="App set"
          options={[...names.keys()]}
          chosen={value}
          titleOf={(id) => names.get(id)!}
          onChoose={onChange}
        >
          <NewAppSetButton variant="raised" title="New set" onCreated={onChange} />
        </Chips>
      )}
      {hasAccess && chosen?.needsPick && (
        <Button
          variant="raised"
          tone="error"
          title="Choose apps again"
          onPress={() => run((app) => chooseAppsAgain(app, chosen.id))}
        />
      )}
      <ErrorText message={error} />
    </SwitchRow>
  );
}
