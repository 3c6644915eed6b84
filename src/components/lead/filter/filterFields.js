import { useTranslation } from 'react-i18next';

import { INTENTIONS } from '../../../../domain/lead/leadFields.js';
import { LEAD_PERIOD_NAMES } from '../../../../domain/lead/leadFilter.js';
import { useSession } from '../../../context/SessionContext.js';
import { useMembers } from '../../../hooks/team/useMembers.js';
import { useTeams } from '../../../hooks/team/useTeams.js';
import FilterSheet from './FilterSheet.js';
import { OwnSourceSheet, TeamSourceSheet } from './SourceFilterSheets.js';

function buildOptionField(field) {
  const selectedOption = field.options.find((option) => option.value === field.value);
  return { ...field, label: selectedOption?.label ?? field.title, SheetComponent: FilterSheet };
}

/**
 * Returns the filters of the user's role, other than the status. Each has an `icon`, the `label`
 * of its `value`, a `SheetComponent`, and that sheet's props. A null `value` filters nothing.
 */
export function useFilterFields({ filter, periodName, onChange }) {
  const { t } = useTranslation('lead');
  const { role } = useSession().profile;
  const { projectId, teamId, userId } = filter.scope;
  const { teams, error: teamsError } = useTeams();
  const { members, error: membersError } = useMembers({ scope: { projectId, teamId } });

  const teamField = buildOptionField({
    icon: 'people-outline',
    title: t('list.team'),
    options: [
      { value: null, label: t('list.allTeams') },
      ...teams.map(({ id, name }) => ({ value: id, label: name })),
    ],
    value: teamId,
    error: teamsError,
    onChange: (value) => onChange({ teamId: value, ownerId: null }),
  });
  const ownerField = buildOptionField({
    icon: 'person-outline',
    title: t('list.owner'),
    options: [
      { value: null, label: t('list.allOwners') },
      ...members.map(({ id, label, teamName }) => ({
        value: id,
        label,
        caption: teamId === null ? teamName : null,
      })),
    ],
    value: userId,
    error: membersError,
    onChange: (value) => onChange({ ownerId: value }),
  });
  const intentionField = buildOptionField({
    icon: 'flame-outline',
    title: t('form.intention'),
    options: [
      { value: null, label: t('list.allIntentions') },
      ...INTENTIONS.map((value) => ({
        value,
        label: t('intentionLevel', { intention: value }),
        caption: t(`intentions.${value}`),
      })),
    ],
    value: filter.intention,
    onChange: (value) => onChange({ intention: value }),
  });
  const sourceField = {
    icon: 'location-outline',
    title: t('detail.source'),
    label: filter.source?.title ?? t('list.allSources'),
    SheetComponent: role === 'prospector' ? OwnSourceSheet : TeamSourceSheet,
    scope: { projectId, teamId },
    value: filter.source,
    onChange: (value) => onChange({ source: value }),
  };
  const periodField = buildOptionField({
    icon: 'calendar-outline',
    title: t('list.period'),
    options: [
      { value: null, label: t('list.allPeriods') },
      ...LEAD_PERIOD_NAMES.map((value) => ({ value, label: t(`list.periods.${value}`) })),
    ],
    value: periodName,
    onChange: (value) => onChange({ periodName: value }),
  });

  const scopeFields = { prospector: [], manager: [ownerField], director: [teamField, ownerField] };
  return [...scopeFields[role], intentionField, sourceField, periodField];
}
