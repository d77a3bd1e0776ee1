import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useApp } from './use-app';
import { useConfirm, type Question } from './use-confirm';

/** Keeps a tapped alert or a change of zone from closing the calling view. */
export function useOpenDraft(): void {
  const { store } = useApp();
  useEffect(() => {
    store.setState(({ openDrafts }) => ({ openDrafts: openDrafts + 1 }));
    return () => store.setState(({ openDrafts }) => ({ openDrafts: openDrafts - 1 }));
  }, [store]);
}

/** The same for a screen, which also asks before the user closes it with something to lose. */
export function useDraftGuard(hasSomethingToLose: boolean, question: Question): void {
  const confirm = useConfirm();
  const navigation = useNavigation();
  useOpenDraft();
  usePreventRemove(hasSomethingToLose, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
