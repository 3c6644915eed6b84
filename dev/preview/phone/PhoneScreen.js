// The real app, with the safe area of a phone of the window's size.

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import App from '../../../App.js';
import SystemBars from './SystemBars.js';

const MIN_NOTCHED_HEIGHT = 780;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PLAIN_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

export default function PhoneScreen({ device, services }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <App device={device} services={services} />
        <SystemBars device={device} services={services} insets={insets} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
