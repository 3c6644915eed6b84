// The status filter. The selected chip shows `totalCount` when it is known.

import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LEAD_STATUSES } from '../../../domain/lead/leadStatus.js';
import { formatNumber } from '../../utils/formatNumber.js';
import Chip from '../ui/Chip.js';
import ChipRow from '../ui/ChipRow.js';

// Leaves the end of the previous chip in view.
const SCROLL_INSET = 56;

export default function LeadStatusChips({ leading, value, totalCount, onChange }) {
  const { t } = useTranslation('lead');
  const rowRef = useRef(null);
  const [offsetsByStatus, setOffsetsByStatus] = useState({});
  const selectedOffset = offsetsByStatus[value] ?? 0;

  // Another screen can select a status whose chip is beyond the edge.
  useEffect(() => {
    rowRef.current.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_INSET) });
  }, [selectedOffset]);

  function recordOffset(status, { x }) {
    setOffsetsByStatus((offsets) => ({ ...offsets, [status]: x }));
  }

  function getLabel(status) {
    const name = status === null ? t('list.allStatuses') : t(`common:leadStatus.${status}`);
    return status === value && totalCount !== null ? `${name} ${formatNumber(totalCount)}` : name;
  }

  return (
    <ChipRow ref={rowRef} leading={leading}>
      {[null, ...LEAD_STATUSES].map((status) => (
        <Chip
          key={String(status)}
          label={getLabel(status)}
          isSelected={status === value}
          onLayout={(event) => recordOffset(status, event.nativeEvent.layout)}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
