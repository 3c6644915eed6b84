import Screen from '../components/ui/Screen.js';

export default function PerformanceScreen() {
  return <Screen hasBanner />;
}
