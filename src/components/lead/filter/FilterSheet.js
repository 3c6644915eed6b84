// A sheet of `options`, each `{ value, label, caption }`. A long list has a search.

import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../../utils/errorMessage.js';
import Sheet from '../../ui/Sheet.js';
import SearchableOptions from '../SearchableOptions.js';

/** `children` go beneath the options. */
export default function FilterSheet({ title, options, value, error, onChange, onClose, children }) {
  const { t } = useTranslation();

  function closeSheet() {
    Keyboard.dismiss();
    onClose();
  }

  function selectValue(nextValue) {
    closeSheet();
    onChange(nextValue);
  }

  return (
    <Sheet isOpen title={title} message={getErrorMessage(t, error)} onClose={closeSheet}>
      <SearchableOptions options={options} value={value} onSelect={selectValue} />
      {children}
    </Sheet>
  );
}
