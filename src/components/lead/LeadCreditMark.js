// Says in a lead's row why it lacks points. `cause` comes from `getUncreditedCause`.

import { useTranslation } from 'react-i18next';

import IconCaption from '../ui/IconCaption.js';

const APPEARANCES = {
  excluded: { icon: 'ban-outline', color: 'danger' },
  conflict: { icon: 'alert-circle-outline', color: 'danger' },
};
const EARLY_STAGE_APPEARANCE = { icon: 'time-outline', color: 'warning' };

export default function LeadCreditMark({ cause }) {
  const { t } = useTranslation('leadReview');
  return (
    <IconCaption {...(APPEARANCES[cause] ?? EARLY_STAGE_APPEARANCE)} text={t(`marks.${cause}`)} />
  );
}
