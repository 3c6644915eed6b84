// Excludes or restores `leads`, after asking for the reason. Other props go to the button.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../ui/Button.js';
import LeadReviewSheet from './LeadReviewSheet.js';

const DECISION_ICONS = { excluded: 'ban-outline', restored: 'refresh-outline' };

export default function LeadReviewButton({ leads, decision, onSaved, ...buttonProps }) {
  const { t } = useTranslation('leadReview');
  // Kept from the press, so that a colleague's review cannot reverse the open sheet.
  const [draft, setDraft] = useState(null);

  function handleSaved() {
    setDraft(null);
    onSaved?.();
  }

  return (
    <>
      <Button
        variant="outline"
        icon={DECISION_ICONS[decision]}
        label={t(`${decision}.action`)}
        isDisabled={leads.length === 0}
        onPress={() => setDraft({ leads, decision })}
        {...buttonProps}
      />
      {draft ? (
        <LeadReviewSheet {...draft} onSaved={handleSaved} onClose={() => setDraft(null)} />
      ) : null}
    </>
  );
}
