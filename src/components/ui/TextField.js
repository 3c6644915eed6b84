// A labelled, underlined text input. Other props, including `ref`, go to the TextInput.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppTextInput from './AppTextInput.js';
import Field from './Field.js';
import FieldUnderline from './FieldUnderline.js';

export default function TextField({
  label,
  isOptional,
  hint,
  error,
  leading,
  trailing,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} style={style}>
      <FieldUnderline isFocused={isFocused} isInvalid={Boolean(error)}>
        {leading}
        <AppTextInput
          aria-label={label}
          multiline={multiline}
          // A multiline input grows, so that the enclosing scroll view keeps the caret visible.
          scrollEnabled={!multiline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </FieldUnderline>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: { paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
});
