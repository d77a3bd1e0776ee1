import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { dismissProblem } from '@/actions/messages';
import { ConfirmDialog } from '@/components/shell/ConfirmDialog';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { Gate } from '@/components/shell/Gate';
import { useApp } from '@/hooks/use-app';
import { useNotificationRoute } from '@/hooks/use-notification-route';
import { useColors } from '@/hooks/use-theme';
import { useZoneReload } from '@/hooks/use-zone-reload';

/** A deep link opens on top of the tabs, so Back always has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

const SHEETS = ['reminder-editor', 'template-editor', 'terms', 'privacy'];

export default function RootLayout(): ReactNode {
  const app = useApp();
  const backgroundColor = useColors().page;
  const animation = useReducedMotion() ? 'fade' : 'default';
  useNotificationRoute();
  useZoneReload();

  return (
    <Stack
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor } }}
      screenListeners={{ beforeRemove: () => dismissProblem(app) }}
      screenLayout={({ route, children }) => (
        // Each screen measures its own safe area, as a sheet's differs from the window's.
        <SafeAreaProvider>
          <ConfirmDialog>
            <Gate route={route.name}>{children}</Gate>
          </ConfirmDialog>
        </SafeAreaProvider>
      )}
    >
      <Stack.Screen name="(tabs)" />
      {/* Not animated, because iOS cannot open the camera over a screen that is still arriving. */}
      <Stack.Screen name="proof/[occurrenceId]" options={{ animation: 'none' }} />
      {SHEETS.map((name) => (
        <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
      ))}
    </Stack>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { diagnostics } = useApp().services;
  useEffect(() => {
    diagnostics.record(error);
  }, [diagnostics, error]);
  return <ErrorScreen heading="Something went wrong" error={error} onRetry={retry} />;
}
