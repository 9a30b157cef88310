import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requestNotificationPermission } from '../../services/notifications/permission';
import { updateSettings } from '../../services/updateSettings';
import { useSession } from '../useSession';
import { useSettings } from '../useSettings';

type NotificationSetting = 'dailyReminder' | 'overspendAlert';

interface NotificationSwitches {
  /** A notification is switched on, but the system does not let the app show it. */
  isBlocked: boolean;
  setEnabled: (setting: NotificationSetting, isEnabled: boolean) => void;
  openSystemSettings: () => void;
}

/** A switch stays on when permission is denied, so that granting it in the system settings is the only step left. */
export function useNotificationSwitches(): NotificationSwitches {
  const session = useSession();
  const { notifier, device, isForeground } = session.dependencies;
  const isAnyEnabled = useSettings((settings) => settings.dailyReminder || settings.overspendAlert);
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.hasPermission(),
    staleTime: 0,
  });
  useEffect(() => isForeground.subscribe(() => void refetch()), [isForeground, refetch]);

  const toggle = useMutation({
    async mutationFn({ setting, isEnabled }: { setting: NotificationSetting; isEnabled: boolean }) {
      if (isEnabled) {
        await requestNotificationPermission(session);
        await refetch();
      }
      await updateSettings(session, { [setting]: isEnabled });
    },
  });

  return {
    isBlocked: isAnyEnabled && hasPermission === false,
    setEnabled: (setting, isEnabled) => toggle.mutate({ setting, isEnabled }),
    openSystemSettings: () => void device.openSettings(),
  };
}
