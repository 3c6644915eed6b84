// A field that opens a sheet of `options`: `[{ value, label, caption }]`.

import { useState } from 'react';

import OptionSheet from './OptionSheet.js';
import PressableField from './PressableField.js';

export default function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PressableField
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
