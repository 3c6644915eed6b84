import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { getAccessKey } from '../../domain/scope.js';
import UploadBanner from '../components/app/UploadBanner.js';
import PasskeyOfferSheet from '../components/auth/PasskeyOfferSheet.js';
import InviteRefusalSheet from '../components/team/InviteRefusalSheet.js';
import { ScreenBannerContext } from '../components/ui/Screen.js';
import SheetProvider from '../components/ui/SheetProvider.js';
import { useSession } from '../context/SessionContext.js';
import { useTheme } from '../context/ThemeContext.js';
import { getStackScreens } from './stackScreens.js';
import { useDeepLinks } from './useDeepLinks.js';

const Stack = createNativeStackNavigator();
const UPLOAD_BANNER = <UploadBanner />;
// iOS 26 goes back on a swipe anywhere by default, which would take drags from sliders and maps.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
}

// Opening another lead, or another task, pushes a screen in place of reusing the current one.
function getScreenId({ params }) {
  return params?.leadId ?? params?.taskId;
}

export default function RootNavigator() {
  const session = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const { hasPendingInvite, openPendingLink, discardPendingLink } = useDeepLinks(navigationRef);

  return (
    // The key drops every screen and sheet, with its state, when the user, role or team changes.
    <NavigationContainer
      key={getAccessKey(session)}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={openPendingLink}
      onStateChange={openPendingLink}
    >
      <ScreenBannerContext value={UPLOAD_BANNER}>
        <SheetProvider>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {Object.entries(getStackScreens(session)).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} getId={getScreenId} />
            ))}
          </Stack.Navigator>
          <PasskeyOfferSheet />
          {hasPendingInvite ? <InviteRefusalSheet onClose={discardPendingLink} /> : null}
        </SheetProvider>
      </ScreenBannerContext>
    </NavigationContainer>
  );
}
