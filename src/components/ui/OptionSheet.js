// A sheet that picks one of `options`: `[{ value, label, caption }]`. It closes on a choice.

import CheckRow from './CheckRow.js';
import Sheet from './Sheet.js';

export default function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {options.map((option, index) => (
        <CheckRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          caption={option.caption}
          hasDivider={index < options.length - 1}
          isChecked={option.value === value}
          onChange={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
