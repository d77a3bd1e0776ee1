import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { App } from '@/actions/app';
import { showProblem } from '@/actions/messages';
import { finishOnboarding } from '@/actions/settings';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { useSlowAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { themedStyles } from '@/hooks/use-theme';
import { Refusal } from '@/utils/errors';
import { STEPS } from './steps';

export function Onboarding(): ReactNode {
  const styles = useStyles();
  const [run, isBusy] = useSlowAction();
  const [index, setIndex] = useState(0);
  const { icon, heading, text, points, permission } = STEPS[index];
  useAnnouncement(heading);

  async function moveOn(app: App): Promise<void> {
    if (index < STEPS.length - 1) setIndex(index + 1);
    else await finishOnboarding(app);
  }

  async function askAndMoveOn(app: App): Promise<void> {
    if (permission && (await permission.ask(app)) !== 'granted') {
      showProblem(app, new Refusal(permission.ifRefused));
    }
    await moveOn(app);
  }

  const footer = (
    <>
      <Wrap
        centred
        accessible
        aria-label={`Step ${index + 1} of ${STEPS.length}`}
        style={styles.dots}
      >
        {STEPS.map((step, position) => (
          <View key={step.heading} style={[styles.dot, position === index && styles.currentDot]} />
        ))}
      </Wrap>
      <Button
        variant="wide"
        title={permission?.button ?? 'Continue'}
        busy={isBusy}
        onPress={() => run(askAndMoveOn)}
      />
      {/* Skip always has its place, or it would appear under a double tap on Continue. */}
      <View style={styles.skip}>
        {permission && <Button title="Skip" onPress={() => run(moveOn)} />}
      </View>
    </>
  );

  return (
    <Screen header={<View style={styles.top} />} footer={footer}>
      <ScrollBody key={index}>
        <View style={styles.page}>
          <IconDisc icon={icon} size={points ? 96 : 160} />
          <Text variant="title" centred>
            {heading}
          </Text>
          <Text ink="muted" centred>
            {text}
          </Text>
        </View>
        {points?.map((point) => (
          <Group key={point.title}>
            <Row {...point} />
          </Group>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { height: SPACE.m },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.l },
  skip: { minHeight: TARGET },
  dots: { paddingBottom: SPACE.m },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
