import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppContext } from '@/hooks/use-app';
import { DateFieldContext } from '@/hooks/use-date-field';
import { SystemDateField } from '@/services/date-field/picker-adapter';
import type { Phone } from './phone';

type Name = string | RegExp;

/** Shows the real screens on a test phone, and returns what a user can do with them. */
export async function openScreens(phone: Phone, initialUrl = '/') {
  const { app } = phone;
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <DateFieldContext value={SystemDateField}>
        <AppContext value={app}>{children}</AppContext>
      </DateFieldContext>
    </GestureHandlerRootView>
  );
  renderRouter('./app', { initialUrl, wrapper });

  /** Does something, then lets the app and the screens catch up. */
  async function meanwhile(step: () => unknown) {
    await act(async () => {
      await step();
      await phone.settle();
    });
    await act(async () => {
      jest.advanceTimersByTime(300);
      await phone.settle();
    });
  }
  await meanwhile(() => {});

  const fire = (element, event: string, ...args: unknown[]) =>
    meanwhile(() => void fireEvent(element, event, ...args));

  const tapAtOnce = (name: Name, role = 'button') =>
    fire(screen.getByRole(role, { name }), 'press');

  return {
    meanwhile,
    fire,
    tapAtOnce,
    /** Taps after a moment's look, so that it is not taken for half of a double tap. */
    async tap(name: Name, role?: string) {
      await meanwhile(() => {});
      await tapAtOnce(name, role);
    },
    slide: (label: string, value: number) =>
      fire(screen.getByLabelText(label).children[0], 'valueChange', value),
    doubleTap(name: Name) {
      const button = screen.getByRole('button', { name });
      return meanwhile(() => [button, button].forEach((same) => fireEvent.press(same)));
    },
    openTab: (title: string) => fire(screen.getByLabelText(new RegExp(`^${title}, tab`)), 'press'),
    type: (label: string, text: string) => fire(screen.getByLabelText(label), 'changeText', text),
    turn: (name: string, isOn: boolean) =>
      fire(screen.getByRole('switch', { name }), 'valueChange', isOn),
    pick: (label: 'Date' | 'Time', wallTime: string) =>
      fire(screen.getByLabelText(label), 'change', {
        nativeEvent: { timestamp: new Date(wallTime).getTime() },
      }),
    swipe: (title: string, direction: 'left' | 'right') =>
      fire(screen.getByText(title), 'swipeableWillOpen', direction),
    waitSeconds: (seconds: number) => meanwhile(() => phone.waitSeconds(seconds)),
    waitMinutes: (minutes: number) => meanwhile(() => phone.waitMinutes(minutes)),
  };
}
