// Offers to turn notifications on while reminders cannot be shown.

import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '../../hooks/reminder/useReminders.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Banner from '../ui/Banner.js';

export default function ReminderPermissionBanner() {
  const { t } = useTranslation('reminder');
  const { permissionStatus, enable } = useReminderPermission();
  if (permissionStatus === null || permissionStatus === 'granted') return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={getErrorMessage(t, enable.error) ?? t('permission.message')}
      actionLabel={t(
        permissionStatus === 'denied' ? 'common:actions.settings' : 'permission.enable',
      )}
      onAction={() => enable.run()}
    />
  );
}
