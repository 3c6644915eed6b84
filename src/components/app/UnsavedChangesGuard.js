// Asks before any navigation, gesture or back button removes a screen with unsaved input.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useUpdateDeferral } from '../../hooks/update/useUpdateDeferral.js';
import DiscardChangesSheet from './DiscardChangesSheet.js';

/** After a save, navigate from an effect, so that `hasUnsavedChanges` is already false. */
export default function UnsavedChangesGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useUpdateDeferral(hasUnsavedChanges);

  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
