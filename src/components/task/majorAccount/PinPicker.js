// Places a major account's pin by hand, or on the user's position during a shift.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../context/DeviceContext.js';
import { useTrackingState } from '../../../hooks/shift/useTracking.js';
import AppMap from '../../map/AppMap.js';
import PinMarker from '../../map/PinMarker.js';
import IconButton from '../../ui/IconButton.js';
import MapPickerFrame from '../MapPickerFrame.js';
import { TASK_KIND_STYLES } from '../taskPresentation.js';

export default function PinPicker({ point, onChange, onClose }) {
  const { t } = useTranslation('task');
  const { haptics } = useDevice();
  const lastFix = useTrackingState((state) => state.lastFix);
  const mapRef = useRef(null);
  const initialPoint = point ?? lastFix;

  function placePin({ lat, lng }) {
    haptics.playSelection();
    onChange({ lat, lng });
  }

  function placePinOnUser() {
    placePin(lastFix);
    mapRef.current.centerOn(lastFix);
  }

  const rail = lastFix && (
    <IconButton
      variant="rail"
      icon="locate-outline"
      label={t('majorAccount.useOwnPosition')}
      onPress={placePinOnUser}
    />
  );

  return (
    <MapPickerFrame
      title={t('majorAccount.placePin')}
      hint={t(point ? 'area.hints.movePin' : 'majorAccount.pinHint')}
      rail={rail}
      isComplete={point !== null}
      onClose={onClose}
    >
      <AppMap
        ref={mapRef}
        initialPoints={initialPoint ? [initialPoint] : []}
        accessibilityLabel={t('majorAccount.pinMapLabel')}
        onPress={placePin}
      >
        {point ? (
          <PinMarker
            point={point}
            icon={TASK_KIND_STYLES.majorAccount.icon}
            accessibilityLabel={t('area.pin')}
            onDragEnd={placePin}
          />
        ) : null}
      </AppMap>
    </MapPickerFrame>
  );
}
