import Screen from '../components/ui/Screen.js';

export default function LiveMapScreen() {
  return <Screen hasBanner />;
}
