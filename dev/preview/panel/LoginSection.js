import { useMutation, useQuery } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit/object';
import { useState } from 'react';

import { normalizePhone } from '../../../domain/phone.js';
import { TEST_LOGINS } from '../../testLogins.js';
import { ports } from '../ports.js';
import { Section, Select, TextField } from './controls.js';
import { requestJson } from './requestJson.js';

const SMS_POLL_INTERVAL_MS = 1000;
const LOGIN_OPTIONS = mapValues(
  TEST_LOGINS,
  (login) => `${login.displayName}: ${login.description}`,
);

export default function LoginSection({ signIn }) {
  const [loginName, setLoginName] = useState('prospector');
  const login = TEST_LOGINS[loginName];
  const [phone, setPhone] = useState(login.phone);
  const signInRequest = useMutation({ mutationFn: signIn });
  const { data: message } = useQuery({
    queryKey: ['sms', phone],
    queryFn: () => requestJson(ports.smsGateway, `/?phone=${normalizePhone(phone)}`),
    refetchInterval: SMS_POLL_INTERVAL_MS,
  });

  function selectLogin(name) {
    setLoginName(name);
    setPhone(TEST_LOGINS[name].phone);
  }

  return (
    <Section title="Test login">
      <Select label="Account" value={loginName} options={LOGIN_OPTIONS} onChange={selectLogin} />
      <TextField label="Phone number" value={phone} onChange={setPhone} />
      <div className="row">
        Latest SMS code
        {message?.code ? <code>{message.code}</code> : <p>None sent</p>}
      </div>
      {login.id === null ? (
        <p>Type this number into the app to create the account.</p>
      ) : (
        <button disabled={signInRequest.isPending} onClick={() => signInRequest.mutate(login.id)}>
          Sign in as {login.displayName}
        </button>
      )}
      {signInRequest.error && <p role="alert">Sign-in failed: {signInRequest.error.message}</p>}
    </Section>
  );
}
