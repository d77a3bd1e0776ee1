import type { ReactNode } from 'react';
import type { App } from '@/actions/app';
import {
  askForScreenTime,
  fixCamera,
  fixNotifications,
  sendTestAlert,
} from '@/actions/permissions';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SILENT_MODE_NOTE } from '@/constants/labels';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { useCameraAccess } from '@/hooks/use-camera-access';
import type { Permission } from '@/types/permission';

const STATUSES: Record<Permission, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  undetermined: 'Not allowed yet',
};

export function PermissionsGroup(): ReactNode {
  const run = useAction();
  const notifications = useAppState((state) => state.notificationAccess);
  const screenTime = useAppState((state) => state.screenTimeAccess);
  const camera = useCameraAccess();
  return (
    <Group>
      <PermissionRow
        icon="bell"
        title="Notifications"
        access={notifications}
        fix={fixNotifications}
      />
      <PermissionRow icon="lock" title="Screen Time" access={screenTime} fix={askForScreenTime} />
      <PermissionRow icon="camera" title="Camera" access={camera} fix={fixCamera} />
      <Row
        icon="volume-2"
        title="Send a test alert"
        caption={SILENT_MODE_NOTE}
        onPress={() => run(sendTestAlert)}
      />
    </Group>
  );
}

interface PermissionRowProps {
  icon: IconName;
  title: string;
  access: Permission | null;
  fix(app: App): Promise<unknown>;
}

function PermissionRow({ icon, title, access, fix }: PermissionRowProps): ReactNode {
  const run = useAction();
  const isMissing = access !== null && access !== 'granted';
  return (
    <Row
      icon={icon}
      title={title}
      caption={access ? STATUSES[access] : 'Checking…'}
      captionInk={access === 'denied' ? 'error' : 'muted'}
      accessory={
        isMissing && (
          <Button variant="raised" title="Fix" label={`Fix ${title}`} onPress={() => run(fix)} />
        )
      }
    />
  );
}
