import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const CAPTURE_QUALITY = 0.85;

const toPermission = ({ status, canAskAgain }) => ({ status, canAskAgain });

function QrScanner({ style, onScan, onMountError }) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onMountError?.(new Error(message))}
    />
  );
}

function PhotoCamera({ ref, style, onReady, onMountError }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri, width, height } = await cameraRef.current.takePictureAsync({
        quality: CAPTURE_QUALITY,
      });
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      onCameraReady={onReady}
      onMountError={({ message }) => onMountError?.(new Error(message))}
    />
  );
}

export const camera = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  PhotoCamera,
  QrScanner,
};
