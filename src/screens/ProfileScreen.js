import Screen from '../components/ui/Screen.js';

export default function ProfileScreen() {
  return <Screen hasBanner />;
}
