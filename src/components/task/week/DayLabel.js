// A weekday above its day of the month. Without `color`, today has the accent color.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { COMPACT_FONT_SCALE } from '../../../theme/typography.js';
import AppText from '../../ui/AppText.js';

const TEXT_PROPS = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export default function DayLabel({ startAt, color }) {
  const { t } = useTranslation('weekPlan');
  const { formatPattern, getDayOffset } = useFormatters();
  const textColor = color ?? (getDayOffset(startAt) === 0 ? 'accentText' : undefined);

  return (
    <>
      <AppText variant="footnote" color={textColor} {...TEXT_PROPS}>
        {formatPattern(startAt, t('weekdayPattern'))}
      </AppText>
      <AppText variant="rowTitle" color={textColor} {...TEXT_PROPS}>
        {formatPattern(startAt, 'd')}
      </AppText>
    </>
  );
}
