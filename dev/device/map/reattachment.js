// Android detaches a map with its screen. When the screen returns, react-native-maps adds each
// shape again from its first options, and sends `onMapReady` again.

import { NavigationContext } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { MapContext } from './MapContext.js';

export function useReattachCount() {
  const navigation = useContext(NavigationContext);
  const [reattachCount, setReattachCount] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'android' || !navigation) return undefined;
    let isDetached = false;
    const cleanups = [
      navigation.addListener('blur', () => {
        isDetached = true;
      }),
      navigation.addListener('focus', () => {
        if (isDetached) setReattachCount((count) => count + 1);
      }),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [navigation]);

  return reattachCount;
}

/** Returns what a shape with `props` shows: after a re-attach, each first value until it changes. */
export function useShownProps(props) {
  const { reattachCount } = useContext(MapContext);
  const [firstProps] = useState(props);
  const [attachment, setAttachment] = useState({ reattachCount, props });
  if (attachment.reattachCount !== reattachCount) setAttachment({ reattachCount, props });

  return mapValues(props, (value, name) =>
    isEqual(value, attachment.props[name]) ? firstProps[name] : value,
  );
}
