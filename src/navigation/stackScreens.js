// The screens that exist at each stage of a session. The first one of a stage opens by default.

import AccountLoadingScreen from '../screens/AccountLoadingScreen.js';
import CreateTeamScreen from '../screens/CreateTeamScreen.js';
import DisplayNameScreen from '../screens/DisplayNameScreen.js';
import JoinTeamScreen from '../screens/JoinTeamScreen.js';
import ProfileScreen from '../screens/ProfileScreen.js';
import RouteReplayScreen from '../screens/RouteReplayScreen.js';
import ShiftSummaryScreen from '../screens/ShiftSummaryScreen.js';
import SignInScreen from '../screens/SignInScreen.js';
import TaskListScreen from '../screens/TaskListScreen.js';
import TrackingHealthScreen from '../screens/TrackingHealthScreen.js';
import UploadQueueScreen from '../screens/UploadQueueScreen.js';
import MainTabs from './MainTabs.js';

const ACCOUNT_SCREENS = {
  UploadQueue: UploadQueueScreen,
};

const PROJECT_SCREENS = {
  Tabs: MainTabs,
  RouteReplay: RouteReplayScreen,
  ShiftSummary: ShiftSummaryScreen,
  TrackingHealth: TrackingHealthScreen,
  TaskList: TaskListScreen,
};

export function getStackScreens({ userId, profile, project }) {
  if (userId === null) return { SignIn: SignInScreen };
  if (profile === null) return { AccountLoading: AccountLoadingScreen };
  if (profile.displayName === null) return { DisplayName: DisplayNameScreen };
  if (project !== null) return { ...PROJECT_SCREENS, ...ACCOUNT_SCREENS };

  const teamScreen =
    profile.role === 'manager' ? { CreateTeam: CreateTeamScreen } : { JoinTeam: JoinTeamScreen };
  return { ...teamScreen, Profile: ProfileScreen, ...ACCOUNT_SCREENS };
}
