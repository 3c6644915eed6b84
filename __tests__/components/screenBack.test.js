import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { pull } from 'es-toolkit/array';
import { BackHandler, Platform } from 'react-native';

import Screen from '../../src/components/ui/Screen.js';
import { useScreenBack } from '../../src/hooks/useScreenBack.js';
import { renderComponent } from './renderComponent.js';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const backListeners = [];
const onBack = jest.fn();

function FormScreen() {
  useScreenBack(onBack);
  return null;
}

function pressBack() {
  act(() => backListeners.findLast((listener) => listener()));
}

beforeEach(() => {
  onBack.mockClear();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => pull(backListeners, [listener]) };
  });
  renderComponent(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Screen} />
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="LeadDetail" component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigationRef.navigate('Form'));
});

test('a focused screen handles the back button', () => {
  pressBack();

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('the back button closes a screen that a link opened over a form', () => {
  act(() => navigationRef.navigate('LeadDetail'));

  pressBack();

  expect(navigationRef.getCurrentRoute().name).toBe('Form');
  expect(onBack).not.toHaveBeenCalled();
});
