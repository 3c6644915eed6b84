// The lead that a duplicate is of, with its owner and date. Other props go to the row.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import AppText from '../ui/AppText.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import LeadRow from './LeadRow.js';

/** Another team's lead shows only who registered it, and `onPress` is ignored. */
export default function ExistingLeadRow({ lead, onPress, ...rowProps }) {
  const { t } = useTranslation('lead');
  const { userId } = useSession();
  const getName = useMemberNames();
  const date = useFormatters().formatDate(lead.createdAt);

  if (lead.isRestricted) {
    return (
      <Row
        leading={<IconCircle icon="lock-closed-outline" tone="neutral" />}
        title={t('duplicate.registeredBy', { name: lead.createdByName })}
        caption={t('duplicate.registration', { teamName: lead.teamName, date })}
        hasDivider={false}
        {...rowProps}
      >
        <AppText variant="caption">{t('duplicate.restricted')}</AppText>
      </Row>
    );
  }

  const ownerName = lead.ownerId === userId ? t('you') : getName(lead.ownerId, lead.ownerName);
  const caption = t('duplicate.caption', { ownerName, date });
  return (
    <LeadRow lead={lead} caption={caption} hasDivider={false} onPress={onPress} {...rowProps} />
  );
}
