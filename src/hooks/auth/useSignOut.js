import { useState } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';

/** When items remain queued, the first `signOut` only sets `isFlushIncomplete`; a second proceeds. */
export function useSignOut() {
  const { account } = useServices();
  const [isFlushIncomplete, setIsFlushIncomplete] = useState(false);

  const signOut = useAction(async () => {
    if (isFlushIncomplete || (await account.prepareSignOut())) await account.signOut();
    else setIsFlushIncomplete(true);
  });

  return { signOut, isFlushIncomplete };
}
