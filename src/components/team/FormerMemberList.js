// Former members under a `title`. A row opens the replay on the day of their last shift.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPeriodRange } from '../../../domain/period.js';
import { ROUTE_RETENTION_DAYS } from '../../../domain/shift/retention.js';
import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';

export default function FormerMemberList({ title, formerMembers }) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { utcOffsetMinutes } = useSession().project;
  const { formatDay } = useFormatters();
  if (formerMembers.length === 0) return null;

  function openReplay({ userId, userName, lastShiftAt }) {
    const dayStartAt = getPeriodRange('day', lastShiftAt, utcOffsetMinutes).startAt;
    navigation.navigate('RouteReplay', { userId, userName, dayStartAt });
  }

  return (
    <View>
      <SectionHeader title={title} />
      <AppText variant="caption">{t('former.retention', { days: ROUTE_RETENTION_DAYS })}</AppText>
      {formerMembers.map((formerMember) => (
        <Row
          key={formerMember.id}
          leading={<Avatar name={formerMember.userName} />}
          title={formerMember.userName}
          caption={t('former.lastShift', { day: formatDay(formerMember.lastShiftAt) })}
          trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
          onPress={() => openReplay(formerMember)}
        />
      ))}
    </View>
  );
}
