// Camera components that show a drawn scenario.

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SAMPLE_PHOTO } from './samplePhoto.js';

const SCENARIO_SOURCE = { uri: `data:image/jpeg;base64,${SAMPLE_PHOTO.base64}` };

const getIsRunning = ({ isAvailable, permission }) =>
  isAvailable && permission.status === 'granted';

function Viewfinder({ camera, style, testID, onReady, onMountError }) {
  const isRunning = useStore(camera.store, getIsRunning);
  const reportReady = useEffectEvent(() => onReady?.());
  const reportError = useEffectEvent(() => onMountError?.(new Error('Camera could not start')));

  useEffect(() => {
    if (isRunning) {
      reportReady();
    } else {
      reportError();
    }
  }, [isRunning]);

  return (
    <View style={[styles.viewfinder, style]} testID={testID}>
      {isRunning && <Image source={SCENARIO_SOURCE} resizeMode="cover" style={styles.scenario} />}
    </View>
  );
}

export function FakeQrScanner({ device: { camera }, onScan, ...viewProps }) {
  const reportScan = useEffectEvent((text) => onScan(text));
  useEffect(() => camera.registerScanner((text) => reportScan(text)), [camera]);

  return <Viewfinder camera={camera} testID="qr-scanner" {...viewProps} />;
}

export function FakePhotoCamera({ device: { camera }, ref, ...viewProps }) {
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!getIsRunning(camera.store.getState())) {
        throw new Error('takePhoto requires a running camera');
      }
      return camera.capturePhoto();
    },
  }));

  return <Viewfinder camera={camera} testID="photo-camera" {...viewProps} />;
}

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: '#0B0C11', overflow: 'hidden' },
  scenario: { position: 'absolute', width: '100%', height: '100%' },
});
