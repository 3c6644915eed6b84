import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateTeamForm } from '../../hooks/team/useCreateTeam.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import ServerActionButton from '../app/ServerActionButton.js';
import FormTextField from '../ui/FormTextField.js';
import Screen from '../ui/Screen.js';
import ScreenHeader from '../ui/ScreenHeader.js';
import SelectField from '../ui/SelectField.js';
import RemovalNotice from './RemovalNotice.js';
import TeamlessBar from './TeamlessBar.js';

export default function CreateTeamForm({ projects }) {
  const { t } = useTranslation('team');
  const styles = useStyles(createStyles);
  const { control, create } = useCreateTeamForm(projects);
  const { field, fieldState } = useController({ control, name: 'projectId' });
  const { value: projectId, onChange: setProjectId } = field;

  return (
    <Screen
      isScrollable
      hasBanner
      header={<TeamlessBar />}
      footer={<ServerActionButton action={create} label={t('create.submit')} />}
      contentStyle={styles.content}
    >
      <RemovalNotice />
      <ScreenHeader
        headline={t('create.headline')}
        subtitle={t('create.subtitle')}
        style={styles.header}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('create.name')}
        placeholder={t('create.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SelectField
        label={t('project')}
        placeholder={t('create.projectPlaceholder')}
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        value={projectId}
        error={fieldState.error ? t(fieldState.error.message) : null}
        onChange={setProjectId}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.field },
  header: { marginBottom: 0 },
});
