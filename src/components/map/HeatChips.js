// The heat layer's period and intention filters.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIOD_TYPES } from '../../../domain/period.js';
import Chip from '../ui/Chip.js';
import OptionSheet from '../ui/OptionSheet.js';

export default function HeatChips({ heat }) {
  const { t } = useTranslation('map');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={t(`common:periods.${heat.periodType}`)}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <Chip
        label={t('heat.qualifiedOnly')}
        isSelected={heat.isQualifiedOnly}
        onPress={() => heat.setIsQualifiedOnly(!heat.isQualifiedOnly)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('heat.choosePeriod')}
        options={PERIOD_TYPES.map((value) => ({ value, label: t(`common:periods.${value}`) }))}
        value={heat.periodType}
        onChange={heat.setPeriodType}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
