import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export function IconButton({ icon, ...props }: TouchableProps & { icon: IconName }): ReactNode {
  const { primary } = useColors();
  return (
    <Touchable style={styles.centred} {...props}>
      <Icon name={icon} size={24} color={primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
