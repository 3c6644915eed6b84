import Screen from '../components/ui/Screen.js';

export default function AccountLoadingScreen() {
  return <Screen hasBanner />;
}
