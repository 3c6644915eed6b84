// The searchable list of the user's own leads, the team's, or the project's.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LeadExportButton from '../components/csvExport/LeadExportButton.js';
import LeadList from '../components/lead/LeadList.js';
import LeadSearchField from '../components/lead/LeadSearchField.js';
import PartialListBanner from '../components/lead/PartialListBanner.js';
import LeadFilterBar from '../components/lead/filter/LeadFilterBar.js';
import LeadSelectionActions from '../components/lead/selection/LeadSelectionActions.js';
import LeadSelectionButton from '../components/lead/selection/LeadSelectionButton.js';
import LeadSelectionHeader from '../components/lead/selection/LeadSelectionHeader.js';
import IconButton from '../components/ui/IconButton.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import { useSession } from '../context/SessionContext.js';
import { useIsLargeText } from '../hooks/ui/useIsLargeText.js';
import { useIsKeyboardVisible } from '../hooks/ui/useKeyboard.js';
import { useLeadFilter } from '../hooks/lead/useLeadFilter.js';
import { useLeadList } from '../hooks/lead/useLeadList.js';
import { useLeadSelection } from '../hooks/lead/useLeadSelection.js';
import { useStyles } from '../hooks/ui/useStyles.js';

export default function LeadListScreen({ navigation }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const { profile, project } = useSession();
  const { filter, periodName, isFiltered, clearCount, setSearchText, changeFilter, clearFilter } =
    useLeadFilter();
  const list = useLeadList(filter);
  const selection = useLeadSelection(list.leads);
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSupervisor = profile.role !== 'prospector';
  const isServerSearch = filter.scope.userId !== profile.id;
  const addLead = profile.role === 'director' ? null : () => navigation.navigate('AddLead');
  const hasErrorState = list.error !== null && list.leads.length === 0;
  const headingStyle = isLargeText && isKeyboardVisible ? styles.hiddenHeading : styles.heading;

  const screenHeader = (
    <>
      {selection.isActive ? (
        <LeadSelectionHeader
          overline={project.name}
          selection={selection}
          listedCount={list.leads.length}
          style={headingStyle}
        />
      ) : (
        <ScreenHeader
          overline={project.name}
          headline={t(`list.headline.${profile.role}`)}
          trailing={
            <>
              {isSupervisor ? <LeadExportButton filter={filter} /> : null}
              {addLead ? (
                <IconButton variant="accent" icon="add" label={t('addLead')} onPress={addLead} />
              ) : null}
            </>
          }
          style={headingStyle}
        />
      )}
      <View style={styles.searchRow}>
        <LeadSearchField
          key={clearCount}
          isDebounced={isServerSearch}
          onSearch={setSearchText}
          style={styles.search}
        />
        <LeadSelectionButton selection={selection} isListEmpty={list.leads.length === 0} />
      </View>
    </>
  );

  const listHeader = (
    <>
      <LeadFilterBar
        filter={filter}
        periodName={periodName}
        totalCount={list.totalCount}
        onChange={changeFilter}
      />
      {list.isPartial && !hasErrorState ? <PartialListBanner /> : null}
    </>
  );

  return (
    <Screen
      hasBanner
      hasGutter={false}
      header={screenHeader}
      footer={selection.isActive ? <LeadSelectionActions selection={selection} /> : null}
    >
      <LeadList
        list={list}
        filter={filter}
        header={listHeader}
        selection={selection}
        isFiltered={isFiltered}
        searchToken={filter.searchToken}
        onClearFilter={clearFilter}
        onAddLead={addLead}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  heading: { marginBottom: 10 },
  // Between a heading in large text and the keyboard, no search result would be visible.
  hiddenHeading: { display: 'none' },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  search: { flex: 1 },
});
