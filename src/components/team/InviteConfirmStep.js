// The second step of Join team: the team that an invite belongs to, and the Join button.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJoinTeam } from '../../hooks/team/useMembership.js';
import { useScreenBack } from '../../hooks/app/useScreenBack.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import ServerActionButton from '../app/ServerActionButton.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import HeroCard from '../ui/HeroCard.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import Screen from '../ui/Screen.js';
import ScreenHeader from '../ui/ScreenHeader.js';
import TextLink from '../ui/TextLink.js';
import TeamlessBar from './TeamlessBar.js';

export default function InviteConfirmStep({ invite, onCancel }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const join = useJoinTeam(invite.code);
  useScreenBack(join.isBusy ? null : onCancel);

  return (
    <Screen
      isScrollable
      hasBanner
      header={<TeamlessBar />}
      footer={<ServerActionButton action={join} label={t('join.confirm')} />}
    >
      <ScreenHeader headline={t('join.foundHeadline')} />
      <HeroCard style={styles.card}>
        <AppText variant="overline">{t('join.invitedTo')}</AppText>
        <AppText variant="largeTitle">{invite.teamName}</AppText>
        <View>
          <Row
            leading={<IconCircle icon="business-outline" tone="accent" />}
            title={invite.projectName}
            caption={t('project')}
          />
          <Row
            leading={<IconCircle icon="person-outline" tone="info" />}
            title={invite.managerName}
            caption={t('common:roles.manager')}
            hasDivider={false}
          />
        </View>
      </HeroCard>
      <Banner icon="navigate-outline" message={t('join.trackingNote')} style={styles.note} />
      <TextLink
        label={t('join.useAnother')}
        isDisabled={join.isBusy}
        onPress={onCancel}
        style={styles.cancel}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  note: { marginVertical: spacing.md },
  cancel: { alignSelf: 'center' },
});
