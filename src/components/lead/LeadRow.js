// A lead in a list. `caption` and `trailing` replace its summary and its status badge.

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getUncreditedCause } from '../../../domain/lead/leadCredit.js';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { INTENTION_TONES } from '../../theme/tones.js';
import LateUploadNote from '../app/LateUploadNote.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import LeadCaption from './LeadCaption.js';
import LeadCreditMark from './LeadCreditMark.js';
import LeadStatusBadge from './LeadStatusBadge.js';

/** A row with an `action` has no status badge by default. */
export default function LeadRow({
  lead,
  action,
  caption = <LeadCaption lead={lead} />,
  trailing = action ? null : <LeadStatusBadge status={lead.status} />,
  ...rowProps
}) {
  const { t } = useTranslation('lead');
  const { intention } = lead;
  // Large text needs the whole width, so the badge goes under the caption.
  const isLargeText = useIsLargeText();
  const uncreditedCause = getUncreditedCause(lead);
  const details = [
    uncreditedCause && <LeadCreditMark key="credit" cause={uncreditedCause} />,
    isLargeText && trailing && <Fragment key="trailing">{trailing}</Fragment>,
  ].filter(Boolean);

  return (
    <Row
      leading={
        <IconCircle
          text={intention}
          label={t('intentionLevel', { intention })}
          tone={INTENTION_TONES[intention]}
        />
      }
      title={lead.name}
      caption={caption}
      footnote={<LateUploadNote record={lead} />}
      action={action}
      trailing={isLargeText ? null : trailing}
      {...rowProps}
    >
      {details.length > 0 ? details : null}
    </Row>
  );
}
