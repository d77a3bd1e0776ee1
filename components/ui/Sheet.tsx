import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@/hooks/use-theme';
import { Button } from './Button';
import { BarHeader } from './Header';

interface SheetProps {
  title: string;
  closeTitle?: string;
  right?: ReactNode;
  /** A swipe down then leaves it open, and only its buttons close it. */
  holdsInput?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A system sheet, open for as long as it is rendered. */
export function Sheet({
  title,
  closeTitle = 'Cancel',
  right,
  holdsInput,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const isScreenInFront = useIsFocused();
  const animationType = useReducedMotion() ? 'fade' : 'slide';
  return (
    <Modal
      presentationStyle="pageSheet"
      animationType={animationType}
      visible={isScreenInFront}
      onRequestClose={holdsInput ? undefined : onClose}
    >
      <SafeAreaView edges={['bottom']} onAccessibilityEscape={onClose} style={styles.page}>
        <BarHeader
          title={title}
          left={<Button title={closeTitle} onPress={onClose} />}
          right={right}
        />
        {children}
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
