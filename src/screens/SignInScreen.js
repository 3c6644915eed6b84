import Screen from '../components/ui/Screen.js';

export default function SignInScreen() {
  return <Screen hasBanner />;
}
