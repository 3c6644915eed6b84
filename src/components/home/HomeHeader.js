// The top of every role's Home: team or project, date, greeting, and the way to Profile.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDayPeriod } from '../../../domain/home/dayPeriod.js';
import { getGreetingName } from '../../utils/longName.js';
import { useSession } from '../../context/SessionContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useClockValue, useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import Avatar from '../ui/Avatar.js';
import ScreenHeader from '../ui/ScreenHeader.js';
import Touchable from '../ui/Touchable.js';

export default function HomeHeader() {
  const { t } = useTranslation('shift');
  const navigation = useNavigation();
  const { profile, project } = useSession();
  const { sizes } = useTheme();
  const { formatWeekdayDate } = useFormatters();
  const today = useToday();
  const dayPeriod = useClockValue((now) => getDayPeriod(now, project.utcOffsetMinutes));
  const name = getGreetingName(profile.displayName);

  return (
    <ScreenHeader
      overline={`${profile.teamName ?? project.name} · ${preventLineBreaks(formatWeekdayDate(today.startAt))}`}
      headline={name ? t(`header.${dayPeriod}`) : t(`header.withoutName.${dayPeriod}`)}
      accentText={name && preventLineBreaks(name)}
      trailing={
        <Touchable
          aria-label={t('header.openProfile')}
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={profile.displayName} size={sizes.touchTarget} />
        </Touchable>
      }
    />
  );
}
