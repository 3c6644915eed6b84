import Screen from '../components/ui/Screen.js';

export default function JoinTeamScreen() {
  return <Screen hasBanner />;
}
