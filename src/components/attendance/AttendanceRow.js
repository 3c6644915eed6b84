// Opens the attendance of `teamId`, or of the user's own team.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';

export default function AttendanceRow({ teamId }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();

  return (
    <Row
      leading={<IconCircle icon="calendar-outline" tone="success" />}
      title={t('title')}
      caption={t('linkCaption')}
      trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
      onPress={() => navigation.navigate('Attendance', { teamId })}
    />
  );
}
