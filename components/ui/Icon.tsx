import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/use-theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: whatever holds it says in words what it means. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { muted } = useColors();
  return <Feather aria-hidden name={name} size={size} color={color ?? muted} />;
}
