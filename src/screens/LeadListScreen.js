import Screen from '../components/ui/Screen.js';

export default function LeadListScreen() {
  return <Screen hasBanner />;
}
