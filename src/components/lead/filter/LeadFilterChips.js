// The lead list's filters other than the status. `onChange` receives the changed route params.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { INTENTIONS } from '../../../../domain/lead/leadFields.js';
import { LEAD_PERIOD_NAMES } from '../../../../domain/lead/leadFilter.js';
import { useSession } from '../../../context/SessionContext.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import FilterChip from '../FilterChip.js';
import LeadScopeChips from '../LeadScopeChips.js';
import { OwnSourceSheet, TeamSourceSheet } from './SourceFilterSheets.js';

export default function LeadFilterChips({ filter, periodName, onChange }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const isSupervisor = useSession().profile.role !== 'prospector';
  const { scope, intention, source } = filter;

  const intentionOptions = INTENTIONS.map((value) => ({
    value,
    label: t('intentionLevel', { intention: value }),
    caption: t(`intentions.${value}`),
  }));
  const periodOptions = LEAD_PERIOD_NAMES.map((value) => ({
    value,
    label: t(`list.periods.${value}`),
  }));

  return (
    <View style={styles.chips}>
      {isSupervisor ? <LeadScopeChips scope={scope} onChange={onChange} /> : null}
      <FilterChip
        title={t('form.intention')}
        label={intention ? t('intentionLevel', { intention }) : t('form.intention')}
        options={[{ value: null, label: t('list.allIntentions') }, ...intentionOptions]}
        value={intention}
        onChange={(value) => onChange({ intention: value })}
      />
      <FilterChip
        title={t('detail.source')}
        label={source?.title ?? t('detail.source')}
        SheetComponent={isSupervisor ? TeamSourceSheet : OwnSourceSheet}
        scope={{ projectId: scope.projectId, teamId: scope.teamId }}
        value={source}
        onChange={(value) => onChange({ source: value })}
      />
      <FilterChip
        title={t('list.period')}
        label={t(periodName ? `list.periods.${periodName}` : 'list.period')}
        options={[{ value: null, label: t('list.allPeriods') }, ...periodOptions]}
        value={periodName}
        onChange={(value) => onChange({ periodName: value })}
      />
    </View>
  );
}

// The chips wrap, so that no active filter is out of view.
const createStyles = ({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
