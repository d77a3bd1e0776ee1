import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** A style that keeps the second half of a double tap off something that has just appeared. */
export function useDoubleTapGuard(shown: object | null): ViewStyle | null {
  const [settled, setSettled] = useState<object | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown && settled === shown ? null : styles.untouchable;
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
