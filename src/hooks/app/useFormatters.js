import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { createFormatters } from '../../utils/formatters.js';
import { useToday } from './useClock.js';

/** Requires a project. See `createFormatters`. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { utcOffsetMinutes } = useSession().project;
  const todayStartAt = useToday().startAt;
  return useMemo(
    () => createFormatters({ t, language: i18n.language, utcOffsetMinutes, todayStartAt }),
    [t, i18n.language, utcOffsetMinutes, todayStartAt],
  );
}
