import Screen from '../components/ui/Screen.js';

export default function UploadQueueScreen() {
  return <Screen hasBanner />;
}
