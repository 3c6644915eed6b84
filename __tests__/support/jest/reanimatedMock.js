// What the app and Gesture Handler call in Reanimated when motion is reduced and the bottom sheet
// is mocked. The library's own mock loads all of its 300 modules.

import { identity, noop } from 'es-toolkit/function';
import { useState } from 'react';
import { View } from 'react-native';

export default { View, createAnimatedComponent: identity };

export const Easing = { cubic: identity, out: identity };
export const cancelAnimation = noop;
export const useReducedMotion = () => true;
export const useAnimatedStyle = (getStyle) => getStyle();
export const useSharedValue = (value) => useState({ get: () => value })[0];
export const setGestureState = noop;
