// A chip that opens `SheetComponent`, which is mounted only while open and gets the other props.
// `label` defaults to that of the selected option.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Chip from '../ui/Chip.js';
import FilterSheet from './filter/FilterSheet.js';

export default function FilterChip({ icon, label, SheetComponent = FilterSheet, ...sheetProps }) {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        icon={icon}
        label={label ?? options.find((option) => option.value === value)?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        style={styles.chip}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <SheetComponent {...sheetProps} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
