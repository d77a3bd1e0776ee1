import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useApp } from '@/hooks/use-app';
import { themedStyles } from '@/hooks/use-theme';

interface ProofImageProps {
  fileUri: string;
  style: StyleProp<ViewStyle>;
}

/** A stored photo, or a placeholder if its file is missing or cannot be read. */
export function ProofImage({ fileUri, style }: ProofImageProps): ReactNode {
  const styles = useStyles();
  const uri = useApp().services.photos.locate(fileUri);
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const isShown = uri !== null && uri !== unreadableUri;

  return (
    <View
      accessible
      role="img"
      aria-label={isShown ? 'Proof photo' : 'Photo missing'}
      style={[styles.frame, style]}
    >
      {isShown ? (
        <Image
          source={{ uri }}
          onError={() => setUnreadableUri(uri)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name="image" />
          <Text variant="badge" ink="muted" allowFontScaling={false}>
            Missing
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderRadius: RADIUS.input,
  },
}));
