import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import projectFile from '../../project.json';
import { ports } from '../ports.js';
import { Section, TextField } from './controls.js';
import { requestJson } from './requestJson.js';

// Li Na's new lead, Zhou Yan.
const DEFAULT_CUSTOMER_PHONE = '13900002343';
const LABELS_BY_STATUS = { visited: 'Visit', subscribed: 'Subscription', signed: 'Signing' };

export default function ErpSection({ session }) {
  const { erpProjectCode } = useStore(session.store).project ?? projectFile;
  const [phone, setPhone] = useState(DEFAULT_CUSTOMER_PHONE);
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: (status) =>
      requestJson(ports.erp, '/events', {
        method: 'POST',
        body: JSON.stringify({ erpProjectCode, phone, status }),
      }),
  });

  return (
    <Section title="Post an ERP event">
      <TextField label="Customer phone" value={phone} onChange={setPhone} />
      <div className="actions">
        {Object.entries(LABELS_BY_STATUS).map(([status, label]) => (
          <button key={status} disabled={isPending} onClick={() => mutate(status)}>
            {label}
          </button>
        ))}
      </div>
      {data && (
        <p role="status">
          Result: {data.result} {data.reason}
        </p>
      )}
      {error && <p role="alert">Posting failed: {error.message}</p>}
    </Section>
  );
}
