// The screens that exist at each stage of a session. The first one of a stage opens by default.

import AccountLoadingScreen from '../screens/AccountLoadingScreen.js';
import AddLeadScreen from '../screens/AddLeadScreen.js';
import AgendaScreen from '../screens/AgendaScreen.js';
import AttendanceScreen from '../screens/AttendanceScreen.js';
import BrochuresScreen from '../screens/BrochuresScreen.js';
import CheckInScreen from '../screens/CheckInScreen.js';
import CorrectPhoneScreen from '../screens/CorrectPhoneScreen.js';
import CreateTeamScreen from '../screens/CreateTeamScreen.js';
import DisplayNameScreen from '../screens/DisplayNameScreen.js';
import EditLeadScreen from '../screens/EditLeadScreen.js';
import ExpectedVisitsScreen from '../screens/ExpectedVisitsScreen.js';
import InviteScreen from '../screens/InviteScreen.js';
import JoinTeamScreen from '../screens/JoinTeamScreen.js';
import LeadDetailScreen from '../screens/LeadDetailScreen.js';
import MajorAccountScreen from '../screens/MajorAccountScreen.js';
import PasskeysScreen from '../screens/PasskeysScreen.js';
import PdfViewerScreen from '../screens/PdfViewerScreen.js';
import PhoneCodeScreen from '../screens/PhoneCodeScreen.js';
import PrivacyScreen from '../screens/PrivacyScreen.js';
import ProfileScreen from '../screens/ProfileScreen.js';
import ResultLeadsScreen from '../screens/ResultLeadsScreen.js';
import RouteReplayScreen from '../screens/RouteReplayScreen.js';
import ShiftSummaryScreen from '../screens/ShiftSummaryScreen.js';
import SignInScreen from '../screens/SignInScreen.js';
import TaskAssignScreen from '../screens/TaskAssignScreen.js';
import TaskDetailScreen from '../screens/TaskDetailScreen.js';
import TaskListScreen from '../screens/TaskListScreen.js';
import TrackingHealthScreen from '../screens/TrackingHealthScreen.js';
import TeamOverviewScreen from '../screens/TeamOverviewScreen.js';
import TeamScreen from '../screens/TeamScreen.js';
import UploadQueueScreen from '../screens/UploadQueueScreen.js';
import WeekPlanScreen from '../screens/WeekPlanScreen.js';
import MainTabs from './MainTabs.js';

const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  PhoneCode: PhoneCodeScreen,
  Privacy: PrivacyScreen,
};

const ACCOUNT_SCREENS = {
  Passkeys: PasskeysScreen,
  Privacy: PrivacyScreen,
  UploadQueue: UploadQueueScreen,
};

const PROJECT_SCREENS = {
  Tabs: MainTabs,
  CheckIn: CheckInScreen,
  MajorAccount: MajorAccountScreen,
  TaskAssign: TaskAssignScreen,
  TaskDetail: TaskDetailScreen,
  AddLead: AddLeadScreen,
  LeadDetail: LeadDetailScreen,
  EditLead: EditLeadScreen,
  CorrectPhone: CorrectPhoneScreen,
  Agenda: AgendaScreen,
  ExpectedVisits: ExpectedVisitsScreen,
  Brochures: BrochuresScreen,
  PdfViewer: PdfViewerScreen,
  Invite: InviteScreen,
  Team: TeamScreen,
  TeamOverview: TeamOverviewScreen,
  ResultLeads: ResultLeadsScreen,
  Attendance: AttendanceScreen,
  RouteReplay: RouteReplayScreen,
  ShiftSummary: ShiftSummaryScreen,
  TrackingHealth: TrackingHealthScreen,
  TaskList: TaskListScreen,
  WeekPlan: WeekPlanScreen,
};

export function getStackScreens({ userId, profile, project }) {
  if (userId === null) return SIGNED_OUT_SCREENS;
  if (profile === null) return { AccountLoading: AccountLoadingScreen };
  if (profile.displayName === null) return { DisplayName: DisplayNameScreen };
  if (project !== null) return { ...PROJECT_SCREENS, ...ACCOUNT_SCREENS };

  const teamScreen =
    profile.role === 'manager' ? { CreateTeam: CreateTeamScreen } : { JoinTeam: JoinTeamScreen };
  return { ...teamScreen, Profile: ProfileScreen, ...ACCOUNT_SCREENS };
}
