import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';

export default function PasskeyRow({ passkey, onRemove }) {
  const { t } = useTranslation('profile');
  const { deviceName, createdAt, lastUsedAt } = passkey;

  // A user without a team has no project, so these dates are in the phone's time zone.
  function formatDate(timestampMs) {
    return format(timestampMs, t('common:patterns.dateWithYear'));
  }

  return (
    <Row
      leading={<IconCircle icon="finger-print" tone="accent" />}
      title={deviceName ?? t('passkeys.name')}
      caption={t('passkeys.addedAt', { date: formatDate(createdAt) })}
      action={<IconButton icon="trash-outline" label={t('passkeys.remove')} onPress={onRemove} />}
    >
      <AppText variant="caption">
        {lastUsedAt === null
          ? t('passkeys.neverUsed')
          : t('passkeys.lastUsedAt', { date: formatDate(lastUsedAt) })}
      </AppText>
    </Row>
  );
}
