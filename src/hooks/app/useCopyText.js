import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext.js';
import { useAction } from './useAction.js';

/** Returns the action that writes `text` to the clipboard, with `isCopied`. */
export function useCopyText(text) {
  const { clipboard, haptics } = useDevice();
  const [copiedText, setCopiedText] = useState(null);
  const action = useAction(async () => {
    await clipboard.writeText(text);
    haptics.playSuccess();
    setCopiedText(text);
  });
  return { ...action, isCopied: copiedText === text };
}
