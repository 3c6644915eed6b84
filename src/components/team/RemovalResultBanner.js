import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner.js';

export default function RemovalResultBanner({ removal, onDismiss }) {
  const { t } = useTranslation('team');
  const { member, hasLeft, transfers } = removal;
  const sentences = transfers.map(({ leadCount, recipientName }) =>
    t('removal.doneMessage', { count: leadCount, name: recipientName }),
  );

  return (
    <Banner
      tone={hasLeft ? 'warning' : 'success'}
      icon={hasLeft ? 'information-circle-outline' : 'checkmark-circle-outline'}
      title={t(hasLeft ? 'removal.leftTitle' : 'removal.doneTitle', { name: member.label })}
      message={sentences.join(' ')}
      actionLabel={t('ui:dismiss')}
      onAction={onDismiss}
    />
  );
}
