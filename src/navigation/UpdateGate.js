// Replaces every screen with the Update screen while the app is below the minimum version.

import SheetProvider from '../components/ui/SheetProvider.js';
import { useUnmetMinimum } from '../hooks/update/useRequiredUpdate.js';
import UpdateScreen from '../screens/UpdateScreen.js';

export default function UpdateGate({ children }) {
  const minimum = useUnmetMinimum();

  if (minimum === null) return children;
  return (
    <SheetProvider>
      <UpdateScreen minimum={minimum} />
    </SheetProvider>
  );
}
