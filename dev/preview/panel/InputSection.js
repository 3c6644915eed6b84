import { useState } from 'react';
import { useStore } from 'zustand';

import { buildInviteLink, parseInviteCode } from '../../../domain/team/invite.js';
import { createPdf } from '../../brochures/createPdf.js';
import { TEAMS } from '../../seed/staff.js';
import { Section, Select, TextField } from './controls.js';

const OVERSIZED_FILE_BYTES = 31 * 1024 * 1024;

const FILE_FACTORIES = {
  'Spring offer.pdf': () => createPdf([['Spring offer', 'A free parking space with every home']]),
  'Not a PDF.pdf': () => new TextEncoder().encode('Plain text'),
  'Over 30 MB.pdf': () => createPdf([['Site survey', ' '.repeat(OVERSIZED_FILE_BYTES)]]),
};
const FILE_OPTIONS = {
  '': 'Cancel',
  ...Object.fromEntries(Object.keys(FILE_FACTORIES).map((name) => [name, name])),
};

export default function InputSection({ device: { camera, linking, pickers } }) {
  const [inviteText, setInviteText] = useState(TEAMS[0].inviteCode);
  const { isScanning } = useStore(camera.store);
  const { nextFile } = useStore(pickers.store);
  const inviteCode = parseInviteCode(inviteText);
  const link = inviteCode === null ? inviteText : buildInviteLink(inviteCode);

  function selectFile(name) {
    pickers.setNextFile(name === '' ? null : { name, bytes: FILE_FACTORIES[name]() });
  }

  return (
    <Section title="Camera, links and files">
      <TextField label="Invite code or link" value={inviteText} onChange={setInviteText} />
      <div className="actions">
        <button disabled={!isScanning} onClick={() => camera.scanCode(link)}>
          Scan as QR code
        </button>
        <button onClick={() => linking.openUrl(link)}>Open as link</button>
      </div>
      <Select
        label="Next PDF picked"
        value={nextFile?.name ?? ''}
        options={FILE_OPTIONS}
        onChange={selectFile}
      />
    </Section>
  );
}
