// A view at the top of the window that pads its content above the keyboard. The keyboard covers the
// content's own `bottomInset`, so the padding excludes it.

import { useState } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';

import { useKeyboardTop } from '../../hooks/ui/useKeyboard.js';

// An edge-to-edge window does not resize for the keyboard. KeyboardAvoidingView pads only on an
// event, and Android sends none when the keyboard stays open from the previous screen.
function AndroidInsetView({ bottomInset, style, children }) {
  const [height, setHeight] = useState(0);
  const keyboardTop = useKeyboardTop() ?? height;
  const paddingBottom = Math.max(0, height - keyboardTop - bottomInset);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

function AnimatedInsetView({ bottomInset, ...viewProps }) {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...viewProps} />
  );
}

export default Platform.select({ android: AndroidInsetView, default: AnimatedInsetView });
