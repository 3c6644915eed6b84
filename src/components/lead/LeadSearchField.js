// Holds the typed text itself, so that a keystroke renders the list only when it starts a search.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '../ui/SearchField.js';

const SEARCH_DEBOUNCE_MS = 300;

/** `onSearch(text)` must keep its identity between renders. */
export default function LeadSearchField({ isDebounced, onSearch, style }) {
  const { t } = useTranslation('lead');
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  function changeText(nextText) {
    setText(nextText);
    if (!isDebounced) onSearch(nextText);
  }

  return (
    <SearchField
      label={t('list.search')}
      placeholder={t('list.searchPlaceholder')}
      value={text}
      onChangeText={changeText}
      style={style}
    />
  );
}
