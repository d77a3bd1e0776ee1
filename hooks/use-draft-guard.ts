import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useApp } from './use-app';
import { useConfirm, type Question } from './use-confirm';

/** Marks the screen as holding a draft, and asks before it closes while that has something in it. */
export function useDraftGuard(hasSomethingToLose: boolean, question: Question): void {
  const { store } = useApp();
  const confirm = useConfirm();
  const navigation = useNavigation();

  useEffect(() => {
    store.setState(({ openDrafts }) => ({ openDrafts: openDrafts + 1 }));
    return () => store.setState(({ openDrafts }) => ({ openDrafts: openDrafts - 1 }));
  }, [store]);

  usePreventRemove(hasSomethingToLose, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
