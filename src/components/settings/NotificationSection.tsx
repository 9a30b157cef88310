import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationSwitches } from '../../hooks/settings/useNotificationSwitches';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { TimeRow } from '../common/DateTimeRows';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from './SwitchRow';

export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const { dailyReminder, reminderTime, overspendAlert } = useSettings((settings) => settings);
  const { mutate: updateSettings } = useUpdateSettings();
  const { isBlocked, setEnabled, openSystemSettings } = useNotificationSwitches();

  return (
    <>
      <ListGroup title={t('settings.sections.notifications')}>
        <SwitchRow
          icon="alarm-outline"
          title={t('settings.dailyReminder')}
          value={dailyReminder}
          onChange={(isEnabled) => setEnabled('dailyReminder', isEnabled)}
        />
        {dailyReminder && (
          <TimeRow
            title={t('settings.reminderTime')}
            time={reminderTime}
            onChange={(time) => updateSettings({ reminderTime: time })}
          />
        )}
        <SwitchRow
          icon="warning-outline"
          title={t('settings.overspendAlert')}
          value={overspendAlert}
          onChange={(isEnabled) => setEnabled('overspendAlert', isEnabled)}
        />
      </ListGroup>
      {isBlocked && (
        <Banner
          icon="notifications-off-outline"
          message={t('settings.notificationsDenied')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
