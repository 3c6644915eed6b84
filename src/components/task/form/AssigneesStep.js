import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array/uniq';
import { xor } from 'es-toolkit/array/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterByAssignee } from '../../../../domain/task/weekPlan.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { preventLineBreaks } from '../../../utils/preventLineBreaks.js';
import LoadError from '../../app/LoadError.js';
import AppText from '../../ui/AppText.js';
import Avatar from '../../ui/Avatar.js';
import CheckRow from '../../ui/CheckRow.js';
import EmptyState from '../../ui/EmptyState.js';
import ErrorText from '../../ui/ErrorText.js';
import IconCaption from '../../ui/IconCaption.js';
import SkeletonRows from '../../ui/SkeletonRows.js';
import TextLink from '../../ui/TextLink.js';
import { formatTaskWindow } from '../taskPresentation.js';

function Availability({ tasks }) {
  const { t } = useTranslation('weekPlan');
  const formatters = useFormatters();

  if (tasks.length === 0) return <AppText variant="caption">{t('busy.free')}</AppText>;
  const titles = uniq(tasks.map(({ title }) => title)).join(t('listSeparator'));
  const text =
    tasks.length === 1
      ? t('busy.task', {
          titles,
          window: preventLineBreaks(formatTaskWindow(tasks[0], formatters)),
        })
      : t('busy.tasks', { titles, count: tasks.length });
  return <IconCaption icon="time-outline" color="warning" text={text} />;
}

export default function AssigneesStep({ control, candidates, overlappingTasks }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'assigneeIds' });
  const { value: assigneeIds, onChange } = field;
  const { members, isLoading, error, retry } = candidates;

  if (isLoading) return <SkeletonRows />;
  if (error) return <LoadError error={error} onRetry={retry} />;
  if (members.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="team"
        title={t('form.noMembersTitle')}
        message={t('form.noMembersMessage')}
        actionLabel={t('team:invite.action')}
        actionIcon="qr-code-outline"
        onAction={() => navigation.navigate('Invite')}
      />
    );
  }

  const selectedCount = members.filter(({ id }) => assigneeIds.includes(id)).length;
  const areAllSelected = selectedCount === members.length;

  return (
    <View>
      <View style={styles.summary}>
        <AppText variant="overline">
          {t('form.selectedCount', { selectedCount, memberCount: members.length })}
        </AppText>
        <TextLink
          label={t(areAllSelected ? 'form.selectNone' : 'form.selectAll')}
          onPress={() => onChange(areAllSelected ? [] : members.map(({ id }) => id))}
          isTrailing
        />
      </View>
      <ErrorText message={fieldState.error && t(fieldState.error.message)} />
      {members.map(({ id, displayName, label }) => (
        <CheckRow
          key={id}
          leading={<Avatar name={displayName} />}
          title={label}
          footnote={<Availability tasks={filterByAssignee(overlappingTasks, id)} />}
          isChecked={assigneeIds.includes(id)}
          onChange={() => onChange(xor(assigneeIds, [id]))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
