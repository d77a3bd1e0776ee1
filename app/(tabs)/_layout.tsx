import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { dismissProblem } from '@/actions/messages';
import { Gate } from '@/components/shell/Gate';
import { Icon } from '@/components/ui/Icon';
import { useApp } from '@/hooks/use-app';
import { useColors } from '@/hooks/use-theme';

const TABS = [
  { name: 'index', title: 'Today', icon: 'sun' },
  { name: 'focus', title: 'Focus', icon: 'target' },
  { name: 'templates', title: 'Templates', icon: 'copy' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  const app = useApp();
  const { primary, muted, card, line } = useColors();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: primary,
        tabBarInactiveTintColor: muted,
        tabBarIconStyle: { height: 24 },
        tabBarStyle: { backgroundColor: card, borderTopColor: line },
      }}
      screenListeners={{ tabPress: () => dismissProblem(app) }}
      screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} color={focused ? primary : muted} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
