// Where a manager without a team creates one in a project granted to them.

import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../domain/phone.js';
import LoadError from '../components/app/LoadError.js';
import CreateTeamForm from '../components/team/CreateTeamForm.js';
import TeamlessBar from '../components/team/TeamlessBar.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import Skeleton from '../components/ui/Skeleton.js';
import { useSession } from '../context/SessionContext.js';
import { useGrantedProjects } from '../hooks/team/useCreateTeam.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { preventLineBreaks } from '../utils/preventLineBreaks.js';

export default function CreateTeamScreen() {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const { phone } = useSession().profile;
  const { projects, isLoading, error, retry } = useGrantedProjects();

  function renderState() {
    if (error) return <LoadError error={error} onRetry={retry} />;
    if (isLoading) {
      return (
        <>
          <Skeleton width="30%" style={styles.label} />
          <Skeleton height={36} />
          <Skeleton width="30%" style={styles.label} />
          <Skeleton height={36} />
        </>
      );
    }
    return (
      <EmptyState
        illustration="team"
        title={t('create.noGrantTitle')}
        message={t('create.noGrantMessage', { phone: preventLineBreaks(formatPhone(phone)) })}
      />
    );
  }

  if (projects.length > 0) return <CreateTeamForm projects={projects} />;
  return (
    <Screen isScrollable hasBanner header={<TeamlessBar />}>
      <ScreenHeader headline={t('create.headline')} />
      {renderState()}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  label: { marginTop: spacing.field, marginBottom: spacing.md },
});
