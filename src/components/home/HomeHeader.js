// The top of every role's Home: team or project, date, greeting, and the way to Profile.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDayPeriod } from '../../../domain/dayPeriod.js';
import { useSession } from '../../context/SessionContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useClockValue, useToday } from '../../hooks/useClock.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import Avatar from '../ui/Avatar.js';
import ScreenHeader from '../ui/ScreenHeader.js';
import Touchable from '../ui/Touchable.js';

const NO_BREAK_SPACE = '\u00a0';
// What one line of the headline holds on a screen 320 wide.
const MAX_UNWRAPPED_NAME_LENGTH = 13;

function preventNameWrap(name) {
  return name.length > MAX_UNWRAPPED_NAME_LENGTH ? name : name.replaceAll(' ', NO_BREAK_SPACE);
}

export default function HomeHeader() {
  const { t } = useTranslation('shift');
  const navigation = useNavigation();
  const { profile, project } = useSession();
  const { sizes } = useTheme();
  const { formatWeekdayDate } = useFormatters();
  const today = useToday();
  const dayPeriod = useClockValue((now) => getDayPeriod(now, project.utcOffsetMinutes));

  return (
    <ScreenHeader
      overline={`${profile.teamName ?? project.name} · ${formatWeekdayDate(today.startAt)}`}
      headline={t(`header.${dayPeriod}`)}
      accentText={preventNameWrap(profile.displayName)}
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
