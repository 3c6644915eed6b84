import Screen from '../components/ui/Screen.js';

export default function ManagerHomeScreen() {
  return <Screen hasBanner />;
}
