import Screen from '../components/ui/Screen.js';

export default function DisplayNameScreen() {
  return <Screen hasBanner />;
}
