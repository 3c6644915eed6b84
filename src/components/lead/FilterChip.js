// A chip that opens a sheet of `options`, each `{ value, label, caption }`. A long list has a search.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../utils/errorMessage.js';
import Chip from '../ui/Chip.js';
import Sheet from '../ui/Sheet.js';
import SearchableOptions from './SearchableOptions.js';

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
        <SearchableOptions options={options} value={value} onSelect={selectValue} />
      </Sheet>
    </>
  );
}
