import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Launcher } from '@/components/shell/Launcher';
import { DateFieldContext } from '@/hooks/use-date-field';
import type { DateField } from '@/services/date-field/date-field';
import type { Services } from '@/services/services';

void preventAutoHideAsync();

/** Named here, so that the routes do not depend on which entry point's folder is the project root. */
const routes = require.context('./app', true, /\.tsx$/);

export function Dogged({
  services,
  dateField,
}: {
  services: Services;
  dateField: DateField;
}): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <DateFieldContext value={dateField}>
        <Launcher services={services}>
          <ExpoRoot context={routes} />
        </Launcher>
      </DateFieldContext>
    </GestureHandlerRootView>
  );
}
