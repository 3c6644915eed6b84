// A sheet's radio rows for `options`, each `{ value, label, caption, leading }`. A long list has a search.

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildNameTokens, toSearchToken } from '../../../domain/lead/leadSearch.js';
import CheckRow from '../ui/CheckRow.js';
import EmptyState from '../ui/EmptyState.js';
import SearchField from '../ui/SearchField.js';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

// The text is state of the sheet's content: passed through the portal, it would lag behind typing.
export default function SearchableOptions({ options, value, onSelect }) {
  const { t } = useTranslation('lead');
  const [searchText, setSearchText] = useState('');
  const searchToken = toSearchToken(searchText);
  const tokensByIndex = useMemo(
    () => options.map(({ label }) => buildNameTokens(label)),
    [options],
  );
  const matchingOptions = options.filter(
    (option, index) => searchToken === null || tokensByIndex[index].includes(searchToken),
  );

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT ? (
        <SearchField
          placeholder={t('list.searchOptions')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      ) : null}
      {matchingOptions.map((option, index) => (
        <CheckRow
          key={String(option.value)}
          role="radio"
          leading={option.leading}
          title={option.label}
          caption={option.caption}
          hasDivider={index < matchingOptions.length - 1}
          isChecked={option.value === value}
          onChange={() => onSelect(option.value)}
        />
      ))}
      {matchingOptions.length === 0 ? (
        <EmptyState
          isCompact
          illustration="search"
          title={t('list.noOptionTitle')}
          message={t('list.noOptionMessage')}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 8 } });
