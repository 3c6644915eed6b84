// A chip that opens a sheet of `options`, each `{ value, label, caption }`. A long list has a search.

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { buildNameTokens, toSearchToken } from '../../../domain/lead/leadSearch.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import CheckRow from '../ui/CheckRow.js';
import Chip from '../ui/Chip.js';
import EmptyState from '../ui/EmptyState.js';
import SearchField from '../ui/SearchField.js';
import Sheet from '../ui/Sheet.js';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

// The text is state of the sheet's content: passed through the portal, it would lag behind typing.
function FilterOptions({ options, value, onSelect }) {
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
        />
      ) : null}
      {matchingOptions.map((option, index) => (
        <CheckRow
          key={String(option.value)}
          role="radio"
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

export default function FilterChip({ icon, title, options, value, error, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet() {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  function selectValue(nextValue) {
    closeSheet();
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        icon={icon}
        label={options.find((option) => option.value === value)?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} message={getErrorMessage(t, error)} onClose={closeSheet}>
        <FilterOptions options={options} value={value} onSelect={selectValue} />
      </Sheet>
    </>
  );
}
