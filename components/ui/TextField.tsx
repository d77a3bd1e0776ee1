import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { muted, primary } = useColors();
  return (
    <View style={styles.field}>
      <Text variant="meta" ink="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        accessibilityLabel={label}
        placeholderTextColor={muted}
        selectionColor={primary}
        style={[
          styles.input,
          props.multiline && styles.tall,
          error !== undefined && styles.invalid,
        ]}
        {...props}
      />
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.xs },
  input: {
    minHeight: 48,
    padding: SPACE.m,
    fontSize: 16,
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.input,
  },
  tall: { minHeight: 68 },
  invalid: { borderColor: colors.error },
}));
