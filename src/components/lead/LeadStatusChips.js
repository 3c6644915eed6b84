// The status filter. The selected chip shows `totalCount` when it is known.

import { useTranslation } from 'react-i18next';

import { LEAD_STATUSES } from '../../../domain/leadStatus.js';
import Chip from '../ui/Chip.js';
import ChipRow from '../ui/ChipRow.js';

export default function LeadStatusChips({ value, totalCount, onChange }) {
  const { t } = useTranslation('leads');

  function getLabel(status) {
    const name = status === null ? t('list.allStatuses') : t(`common:leadStatus.${status}`);
    return status === value && totalCount !== null ? `${name} ${totalCount}` : name;
  }

  return (
    <ChipRow>
      {[null, ...LEAD_STATUSES].map((status) => (
        <Chip
          key={String(status)}
          label={getLabel(status)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
