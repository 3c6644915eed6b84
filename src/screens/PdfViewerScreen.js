// The in-app viewer of one brochure.

import { useTranslation } from 'react-i18next';

import BrochureViewer from '../components/brochure/BrochureViewer.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import TopBar from '../components/ui/TopBar.js';
import { useBrochures } from '../hooks/brochure/useBrochures.js';

export default function PdfViewerScreen({ navigation, route }) {
  const { t } = useTranslation('brochure');
  // The screen opens from a row of this list, so a missing brochure has been removed since.
  const { brochures } = useBrochures();
  const brochure = brochures.find(({ id }) => id === route.params.attachmentId);
  if (brochure) {
    return <BrochureViewer key={brochure.id} brochure={brochure} onClose={navigation.goBack} />;
  }

  return (
    <Screen isScrollable header={<TopBar onClose={navigation.goBack} />}>
      <EmptyState
        illustration="document"
        title={t('viewer.removedTitle')}
        message={t('viewer.removedMessage')}
      />
    </Screen>
  );
}
