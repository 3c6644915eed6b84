// Takes the check-in photo. It has to come from the camera, so there is no library picker.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../context/DeviceContext.js';
import { useAction } from '../../hooks/app/useAction.js';
import { useCameraPermission } from '../../hooks/app/useCameraPermission.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import CheckInFrame from './CheckInFrame.js';
import CheckInProblem from './CheckInProblem.js';
import PhotoFrame from './PhotoFrame.js';

/** `onCapture(takePhoto)` runs when the shutter is pressed. */
export default function CameraStep({ task, onCapture }) {
  const { t } = useTranslation('checkIn');
  const { camera, linking } = useDevice();
  const { permission, requestPermission } = useCameraPermission();
  const cameraRef = useRef(null);
  // 'starting', 'ready' or 'failed'.
  const [cameraState, setCameraState] = useState('starting');
  const capture = useAction(() => onCapture(() => cameraRef.current.takePhoto()));
  const problemProps = { task, step: 'camera', illustration: 'camera' };

  const isUndetermined = permission?.status === 'undetermined';
  const requestInitialPermission = useEffectEvent(() => requestPermission());
  useEffect(() => {
    if (isUndetermined) requestInitialPermission();
  }, [isUndetermined]);

  function restartCamera() {
    capture.clearError();
    setCameraState('starting');
  }

  if (permission?.status === 'denied') {
    const action = permission.canAskAgain
      ? { label: t('camera.allow'), onPress: requestPermission }
      : { label: t('common:actions.openSettings'), onPress: () => linking.openAppSettings() };
    return <CheckInProblem {...problemProps} problem="cameraDenied" {...action} />;
  }
  if (cameraState === 'failed' || capture.error) {
    return (
      <CheckInProblem
        {...problemProps}
        problem="cameraUnavailable"
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={restartCamera}
      />
    );
  }

  const footer = (
    <Button
      icon="camera"
      label={t('camera.takePhoto')}
      isDisabled={cameraState !== 'ready'}
      isBusy={capture.isBusy}
      onPress={() => capture.run()}
    />
  );
  return (
    <CheckInFrame task={task} step="camera" footer={footer}>
      <PhotoFrame>
        {permission?.status === 'granted' ? (
          <camera.PhotoCamera
            ref={cameraRef}
            onReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </PhotoFrame>
      <AppText color="textSecondary" align="center">
        {t('camera.hint')}
      </AppText>
    </CheckInFrame>
  );
}
