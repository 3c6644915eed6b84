// The user's account and settings: a tab, or a stack screen for a user without a team.

import AccountSettings from '../components/profile/AccountSettings.js';
import AppSettings from '../components/profile/AppSettings.js';
import ExitActions from '../components/profile/ExitActions.js';
import MonthFigures from '../components/profile/MonthFigures.js';
import ProfileHeader from '../components/profile/ProfileHeader.js';
import WorkSettings from '../components/profile/WorkSettings.js';
import Screen from '../components/ui/Screen.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';

export default function ProfileScreen({ navigation }) {
  const hasProject = useSession().project !== null;

  return (
    <Screen
      isScrollable
      hasBanner
      header={hasProject ? null : <TopBar onBack={navigation.goBack} />}
    >
      <ProfileHeader />
      {hasProject ? <MonthFigures /> : null}
      <WorkSettings />
      <AccountSettings />
      <AppSettings />
      <ExitActions />
    </Screen>
  );
}
