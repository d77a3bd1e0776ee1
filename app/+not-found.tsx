import type { ReactNode } from 'react';
import { Missing } from '@/components/shell/Missing';

export default function NotFoundScreen(): ReactNode {
  return <Missing heading="This link leads nowhere" text="Dogged has no such screen." />;
}
