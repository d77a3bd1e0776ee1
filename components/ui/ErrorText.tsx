import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Text } from './Text';

/** A field's error, to go right under it. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="meta" ink="error" role="alert">
      {message}
    </Text>
  );
}
