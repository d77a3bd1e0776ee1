import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Wrap } from './Wrap';

interface ChipsProps<Value> {
  label: string;
  options: readonly Value[];
  chosen: Value | null;
  titleOf(value: Value): string;
  onChoose(value: Value): void;
  /** Packs short titles onto one line. */
  tight?: boolean;
  /** Shown after the last chip. */
  children?: ReactNode;
}

/** A choice of one among a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  chosen,
  titleOf,
  onChoose,
  tight,
  children,
}: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Wrap role="radiogroup" aria-label={label} style={tight && styles.tightRow}>
      {options.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={titleOf(value)}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.chip, tight && styles.tightChip, value === chosen && styles.chosen]}
        >
          <Text variant="meta" centred style={value === chosen && styles.chosenText}>
            {titleOf(value)}
          </Text>
        </Touchable>
      ))}
      {children}
    </Wrap>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.m,
  },
  tightRow: { gap: SPACE.xs },
  tightChip: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  chosen: { backgroundColor: colors.tints.primary.ground, borderColor: colors.primary },
  chosenText: { color: colors.tints.primary.ink },
}));
