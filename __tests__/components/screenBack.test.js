import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';

import Screen from '../../src/components/ui/Screen.js';
import { useScreenBack } from '../../src/hooks/app/useScreenBack.js';
import { mockAndroidBack } from '../support/mockAndroidBack.js';
import { renderComponent } from './renderComponent.js';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const onBack = jest.fn();

let pressBack;

function FormScreen() {
  useScreenBack(onBack);
  return null;
}

beforeEach(() => {
  onBack.mockClear();
  pressBack = mockAndroidBack();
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
  act(pressBack);

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('the back button closes a screen that a link opened over a form', () => {
  act(() => navigationRef.navigate('LeadDetail'));

  act(pressBack);

  expect(navigationRef.getCurrentRoute().name).toBe('Form');
  expect(onBack).not.toHaveBeenCalled();
});
