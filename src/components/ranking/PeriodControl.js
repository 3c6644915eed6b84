import { useTranslation } from 'react-i18next';

import { PERIOD_TYPES } from '../../../domain/period.js';
import SegmentedControl from '../ui/SegmentedControl.js';

export default function PeriodControl(controlProps) {
  const { t } = useTranslation();
  const options = PERIOD_TYPES.map((value) => ({ value, label: t(`periods.${value}`) }));

  return <SegmentedControl label={t('ranking:period')} options={options} {...controlProps} />;
}
