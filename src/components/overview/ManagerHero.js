// Who is on shift and the team's results today. A team without members is sent to its invite.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COUNT_FIELDS } from '../../../domain/ranking/ranking.js';
import { useAttendance } from '../../hooks/overview/useAttendance.js';
import { useIsScreenVisible } from '../../hooks/app/useIsScreenVisible.js';
import { useOwnRanking } from '../../hooks/ranking/useRanking.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import HeroCard from '../ui/HeroCard.js';
import ProgressBar from '../ui/ProgressBar.js';
import StatRow from '../ui/StatRow.js';
import LiveOverline from './LiveOverline.js';

function InviteHero() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <HeroCard>
      <AppText variant="overline">{t('newTeam.overline')}</AppText>
      <AppText role="heading" variant="title">
        {t('newTeam.title')}
      </AppText>
      <AppText color="textSecondary">{t('newTeam.message')}</AppText>
      <Button
        icon="qr-code-outline"
        label={t('newTeam.action')}
        onPress={() => navigation.navigate('Invite')}
      />
    </HeroCard>
  );
}

function Attendance({ onShiftCount, memberCount }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const values = {
    onShiftCount: onShiftCount ?? UNKNOWN_VALUE,
    memberCount: memberCount ?? UNKNOWN_VALUE,
  };

  return (
    <View accessible role="group" aria-label={t('attendance', values)} style={styles.attendance}>
      <View style={styles.figure}>
        <AppText variant="display">{values.onShiftCount}</AppText>
        <AppText variant="input" color="textSecondary">
          {t('attendanceSuffix', values)}
        </AppText>
      </View>
      <ProgressBar color="success" progress={onShiftCount ? onShiftCount / memberCount : 0} />
    </View>
  );
}

export default function ManagerHero() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { memberCount, onShiftCount, isLive } = useAttendance();
  const isPaused = !useIsScreenVisible();
  const { counts, rank, isLoading, error } = useOwnRanking('day', { isPaused });

  if (memberCount === 0) return <InviteHero />;
  return (
    <HeroCard>
      <LiveOverline
        isLive={isLive}
        label={rank === null ? t('common:periods.day') : t('todayRank', { rank })}
      />
      <Attendance onShiftCount={onShiftCount} memberCount={memberCount} />
      <StatRow
        items={COUNT_FIELDS.map((field) => ({
          label: t(`results.${field}`),
          value: isLoading || error ? UNKNOWN_VALUE : counts[field],
        }))}
      />
      <ButtonRow>
        <Button
          icon="add"
          label={t('assignTask')}
          onPress={() => navigation.navigate('TaskAssign')}
        />
        <Button
          variant="outline"
          label={t('weekPlan:title')}
          onPress={() => navigation.navigate('WeekPlan')}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const createStyles = ({ spacing }) => ({
  attendance: { gap: spacing.xs, marginTop: -spacing.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
