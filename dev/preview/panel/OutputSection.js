// What the app handed to the operating system.

import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { sortBy } from 'es-toolkit/array';
import { useStore } from 'zustand';

import { Section } from './controls.js';

const MAX_ROW_COUNT = 3;

function downloadFile({ uri, bytes, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = uri.split('/').at(-1);
  link.click();
  URL.revokeObjectURL(link.href);
}

export default function OutputSection({ device: { linking, notifications, sharing, system } }) {
  const { openedUrls } = useStore(linking.store);
  const { openedSettings } = useStore(system.store);
  const { sharedFiles } = useStore(sharing.store);
  const { shiftNotification, reminders } = useStore(notifications.store);

  const rows = [
    ...(shiftNotification ? [{ text: `Showing: ${shiftNotification.title}` }] : []),
    ...openedUrls.slice(-MAX_ROW_COUNT).map((url) => ({ text: `Opened ${url}` })),
    ...openedSettings.slice(-1).map((pageName) => ({ text: `Opened settings: ${pageName}` })),
    ...sharedFiles.slice(-MAX_ROW_COUNT).map((file) => ({
      text: `Shared ${file.mimeType}: ${file.dialogTitle}`,
      action: file.bytes && { label: 'Download', onClick: () => downloadFile(file) },
    })),
    ...sortBy(reminders, ['triggerAt'])
      .slice(0, MAX_ROW_COUNT)
      .map(({ id, title, triggerAt }) => ({
        text: `Reminder ${formatDistanceToNow(triggerAt, { addSuffix: true })}: ${title}`,
        action: { label: 'Tap', onClick: () => notifications.tapReminder(id) },
      })),
  ];

  return (
    <Section title="Shared, dialled and scheduled">
      {rows.length === 0 && <p>Calls, shared files and notifications appear here.</p>}
      {rows.map(({ text, action }, index) => (
        <div key={index} className="row">
          <p>{text}</p>
          {action && <button onClick={action.onClick}>{action.label}</button>}
        </div>
      ))}
    </Section>
  );
}
