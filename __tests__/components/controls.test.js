import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent, within } from '@testing-library/react-native';

import AppText from '../../src/components/ui/AppText.js';
import Button from '../../src/components/ui/Button.js';
import IconButton from '../../src/components/ui/IconButton.js';
import ProgressBar from '../../src/components/ui/ProgressBar.js';
import Row from '../../src/components/ui/Row.js';
import Screen, { ScreenBannerContext } from '../../src/components/ui/Screen.js';
import SkeletonRows from '../../src/components/ui/SkeletonRows.js';
import TabBar from '../../src/navigation/TabBar.js';
import { renderComponent } from './renderComponent.js';

afterEach(() => {
  jest.useRealTimers();
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a row's action is outside the row's own button", () => {
  renderComponent(
    <Row title="Zhao Min" onPress={jest.fn()} action={<IconButton icon="call" label="Call" />} />,
  );

  const row = screen.getByRole('button', { name: 'Zhao Min' });

  expect(screen.getByLabelText('Call')).toBeOnTheScreen();
  expect(within(row).queryByLabelText('Call')).toBeNull();
});

test.each([
  [0.5, 50],
  [1.5, 100],
  [NaN, 0],
])('a progress of %d is announced as %d percent', (progress, expected) => {
  renderComponent(<ProgressBar label="Leads" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});

test('skeleton rows are announced once', () => {
  renderComponent(<SkeletonRows />);

  expect(screen.getAllByLabelText('Loading')).toHaveLength(1);
});

test.each([
  [true, 1],
  [false, 0],
])('a screen with hasBanner=%s shows %d app banners', (hasBanner, expectedCount) => {
  renderComponent(
    <ScreenBannerContext value={<AppText>2 queued</AppText>}>
      <Screen hasBanner={hasBanner} />
    </ScreenBannerContext>,
  );

  expect(screen.queryAllByText('2 queued')).toHaveLength(expectedCount);
});

test('pressing a tab selects it', async () => {
  // The navigator sets state in a timer, which a slow run would fire outside act().
  jest.useFakeTimers();
  const Tab = createBottomTabNavigator();
  renderComponent(
    <NavigationContainer>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
        {['Home', 'Leads'].map((title) => (
          <Tab.Screen
            key={title}
            name={title}
            component={Screen}
            options={{ title, tabBarIconName: 'home-outline' }}
          />
        ))}
      </Tab.Navigator>
    </NavigationContainer>,
  );

  await userEvent.press(screen.getByRole('tab', { name: 'Leads' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Leads');
});
