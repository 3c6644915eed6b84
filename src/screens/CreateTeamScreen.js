import Screen from '../components/ui/Screen.js';

export default function CreateTeamScreen() {
  return <Screen hasBanner />;
}
