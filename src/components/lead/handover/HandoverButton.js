// Hands over `leads`, after asking to whom. Other props go to the button.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../ui/Button.js';
import HandoverSheet from './HandoverSheet.js';

export default function HandoverButton({ leads, onSaved, ...buttonProps }) {
  const { t } = useTranslation('leadChange');
  // Kept from the press, because saving removes the leads from the user's own.
  const [draftLeads, setDraftLeads] = useState(null);

  function handleSaved() {
    setDraftLeads(null);
    onSaved();
  }

  return (
    <>
      <Button
        icon="swap-horizontal-outline"
        label={t(leads.length > 0 ? 'handover.actionCount' : 'handover.action', {
          leadCount: leads.length,
        })}
        isDisabled={leads.length === 0}
        onPress={() => setDraftLeads(leads)}
        {...buttonProps}
      />
      {draftLeads ? (
        <HandoverSheet
          leads={draftLeads}
          onSaved={handleSaved}
          onClose={() => setDraftLeads(null)}
        />
      ) : null}
    </>
  );
}
