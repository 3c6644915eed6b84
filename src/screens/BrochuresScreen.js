// The project's brochures. Managers and directors add them and remove their own.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canAddBrochure, canRemoveBrochure } from '../../domain/brochure/brochure.js';
import BrochureRow from '../components/brochure/BrochureRow.js';
import BrochureUploadFooter from '../components/brochure/BrochureUploadFooter.js';
import NoBrochures from '../components/brochure/NoBrochures.js';
import RemoveBrochureSheet from '../components/brochure/RemoveBrochureSheet.js';
import IconButton from '../components/ui/IconButton.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { useBrochures } from '../hooks/brochure/useBrochures.js';
import { useIsOnline } from '../hooks/app/useConnection.js';

export default function BrochuresScreen({ navigation }) {
  const { t } = useTranslation('brochure');
  const { profile, project } = useSession();
  const isOnline = useIsOnline();
  const { brochures, ...status } = useBrochures();
  const [brochureToRemove, setBrochureToRemove] = useState(null);

  function renderRemoveButton(brochure) {
    if (!canRemoveBrochure(brochure, profile)) return null;
    return (
      <IconButton
        icon="trash-outline"
        label={t('remove.action', { title: brochure.title })}
        isDisabled={!isOnline}
        onPress={() => setBrochureToRemove(brochure)}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={<TopBar onBack={navigation.goBack} />}
      footer={canAddBrochure(profile) ? <BrochureUploadFooter /> : null}
    >
      <ScreenHeader
        overline={project.name}
        headline={t('headline')}
        subtitle={brochures.length > 0 ? t('subtitle') : null}
      />
      {brochures.map((brochure) => (
        <BrochureRow key={brochure.id} brochure={brochure} action={renderRemoveButton(brochure)} />
      ))}
      {brochures.length === 0 ? <NoBrochures status={status} /> : null}
      {brochureToRemove ? (
        <RemoveBrochureSheet
          brochure={brochureToRemove}
          onClose={() => setBrochureToRemove(null)}
        />
      ) : null}
    </Screen>
  );
}
