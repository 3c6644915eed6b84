import { useTranslation } from 'react-i18next';

import { useCallLead } from '../../hooks/reminder/useCallLead.js';
import IconButton from '../ui/IconButton.js';

export default function CallLeadButton({ lead }) {
  const { t } = useTranslation('reminder');
  const callLead = useCallLead();

  return (
    <IconButton
      icon="call-outline"
      label={t('due.call', { name: lead.name })}
      onPress={() => callLead(lead)}
    />
  );
}
