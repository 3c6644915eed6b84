import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner.js';

export default function RemovalResultBanner({ removal, onDismiss }) {
  const { t } = useTranslation('team');
  const { member, recipient, transferredLeadCount: count } = removal;

  return (
    <Banner
      tone="success"
      icon="checkmark-circle-outline"
      title={t('removal.doneTitle', { name: member.displayName })}
      message={count > 0 ? t('removal.doneMessage', { count, name: recipient.displayName }) : null}
      actionLabel={t('ui:dismiss')}
      onAction={onDismiss}
    />
  );
}
