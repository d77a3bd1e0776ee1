import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dismissProblem } from '@/actions/messages';
import { GUTTER, SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useApp, useAppState } from '@/hooks/use-app';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { Banner } from './Banner';

export function ProblemBanner(): ReactNode {
  const app = useApp();
  const problem = useAppState((state) => state.problem);
  if (!problem) return null;
  return (
    <View style={styles.inset}>
      <Banner
        tint="error"
        text={problem.text}
        action={problem.retry && { title: 'Retry', onPress: problem.retry }}
        onDismiss={() => dismissProblem(app)}
      />
    </View>
  );
}

export function NoticeBanner(): ReactNode {
  const run = useAction();
  const notice = useAppState((state) => state.notice);
  const guard = useDoubleTapGuard(notice?.undo ? notice : null);
  if (!notice) return null;

  const { text, undo } = notice;
  return (
    <View style={[styles.inset, guard]}>
      <Banner
        tint="success"
        icon="check"
        text={text}
        action={undo && { title: 'Undo', onPress: () => run(undo) }}
      />
    </View>
  );
}

/** Has VoiceOver read each message once, however many screens come to show it. */
export function MessageAnnouncer(): ReactNode {
  useAnnouncement(useAppState((state) => state.problem?.text));
  useAnnouncement(useAppState((state) => state.notice?.text));
  return null;
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingBottom: SPACE.s },
});
