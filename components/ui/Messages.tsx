import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dismissProblem } from '@/actions/messages';
import type { Notice } from '@/actions/store';
import { GUTTER, SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useApp, useAppState } from '@/hooks/use-app';
import { Banner } from './Banner';

/** The second half of a double tap must not land on an Undo that has just appeared under it. */
const DOUBLE_TAP_MS = 600;

export function ProblemBanner(): ReactNode {
  const app = useApp();
  const problem = useAppState((state) => state.problem);
  useAnnouncement(problem?.text);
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
  const [tappable, setTappable] = useState<Notice | null>(null);
  useAnnouncement(notice?.text);
  useEffect(() => {
    const timer = setTimeout(() => setTappable(notice), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { text, undo } = notice;
  return (
    <View style={[styles.inset, { pointerEvents: undo && tappable === notice ? 'auto' : 'none' }]}>
      <Banner
        tint="success"
        icon="check"
        text={text}
        action={undo && { title: 'Undo', onPress: () => run(undo) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingBottom: SPACE.s },
});
