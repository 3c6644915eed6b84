import Screen from '../components/ui/Screen.js';

export default function DirectorHomeScreen() {
  return <Screen hasBanner />;
}
