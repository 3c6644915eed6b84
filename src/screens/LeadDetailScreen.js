// One lead, live. Its team and directors read it and add follow-ups; only its owner can change it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canReviewLead, getNextDecision } from '../../domain/lead/leadReview.js';
import { canBookVisit, hasOpenBooking } from '../../domain/visit/booking.js';
import FollowUpSheet from '../components/lead/FollowUpSheet.js';
import LeadContactActions from '../components/lead/LeadContactActions.js';
import LeadNotices from '../components/lead/LeadNotices.js';
import LeadOverview from '../components/lead/LeadOverview.js';
import LeadOwnerMenu from '../components/lead/LeadOwnerMenu.js';
import LeadSource from '../components/lead/LeadSource.js';
import LeadTimeline from '../components/lead/LeadTimeline.js';
import LeadUnavailable from '../components/lead/LeadUnavailable.js';
import LeadReviewButton from '../components/lead/review/LeadReviewButton.js';
import Button from '../components/ui/Button.js';
import ButtonRow from '../components/ui/ButtonRow.js';
import Screen from '../components/ui/Screen.js';
import TopBar from '../components/ui/TopBar.js';
import BookingCard from '../components/visit/BookingCard.js';
import BookVisitButton from '../components/visit/BookVisitButton.js';
import OnSiteContacts from '../components/visit/OnSiteContacts.js';
import { useSession } from '../context/SessionContext.js';
import { useLead } from '../hooks/lead/useLead.js';
import { useStyles } from '../hooks/ui/useStyles.js';

export default function LeadDetailScreen({ navigation, route }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const { profile } = useSession();
  const { lead, ...status } = useLead(route.params.leadId);
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false);
  if (lead === null || lead.deleted) return <LeadUnavailable lead={lead} {...status} />;

  // A change to a rejected lead could not upload.
  const canChangeLead = lead.ownerId === profile.id && !lead.rejection;
  const isBooked = hasOpenBooking(lead);

  return (
    <Screen
      isScrollable
      header={
        <TopBar
          onBack={navigation.goBack}
          trailing={
            <>
              {canReviewLead(lead, profile) ? (
                <LeadReviewButton size="small" leads={[lead]} decision={getNextDecision(lead)} />
              ) : null}
              {canChangeLead ? <LeadOwnerMenu lead={lead} /> : null}
            </>
          }
        />
      }
      footer={
        <ButtonRow>
          {canBookVisit(lead) && !isBooked ? (
            <BookVisitButton lead={lead} label={t('visit:book')} />
          ) : null}
          <Button icon="add" label={t('addFollowUp')} onPress={() => setIsFollowUpOpen(true)} />
        </ButtonRow>
      }
    >
      <View style={styles.summary}>
        <LeadOverview lead={lead} />
        <LeadNotices lead={lead} />
        <LeadContactActions lead={lead} />
        {isBooked ? <BookingCard lead={lead} /> : null}
        <OnSiteContacts lead={lead} />
      </View>
      <LeadTimeline lead={lead} />
      <LeadSource lead={lead} />
      <FollowUpSheet
        subject={lead}
        isOpen={isFollowUpOpen}
        onClose={() => setIsFollowUpOpen(false)}
      />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  summary: { gap: spacing.lg },
});
