import Screen from '../components/ui/Screen.js';

export default function ProspectorHomeScreen() {
  return <Screen hasBanner />;
}
