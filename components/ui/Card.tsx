import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  tone: Tone;
  children: ReactNode;
  /** Makes the card's body a button. */
  press?: TouchableProps;
  /** A control at the right. It sits beside the body, because VoiceOver cannot reach a nested one. */
  accessory?: ReactNode;
}

export function Card({ tone, children, press, accessory }: CardProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  return (
    <View style={styles.card}>
      <View style={[styles.stripe, { backgroundColor }]} />
      {press ? (
        <Touchable style={styles.body} {...press}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {accessory}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.m,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  stripe: { width: 5, alignSelf: 'stretch', marginVertical: SPACE.m, borderRadius: RADIUS.pill },
  body: { flex: 1, gap: 6, padding: SPACE.m, paddingRight: SPACE.xs },
}));
