// One agenda item. Its icon tells the type, and the row opens the lead.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { collapseWhitespace } from '../../../domain/text.js';
import { isBookingRefused } from '../../../domain/visit/booking.js';
import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMajorAccountPhone } from '../../hooks/task/useMajorAccountPhone.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { describeVisit, formatVisitTime } from '../../utils/describeVisit.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import CallLeadButton from '../reminder/CallLeadButton.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import BookVisitButton from '../visit/BookVisitButton.js';

const UPDATE_ICONS = {
  signed: { icon: 'ribbon-outline', tone: 'success' },
  subscribed: { icon: 'bookmark-outline', tone: 'success' },
  returned: { icon: 'refresh-outline', tone: 'success' },
  visited: { icon: 'business-outline', tone: 'info' },
  revisited: { icon: 'business-outline', tone: 'info' },
  bookingRefused: { icon: 'calendar-clear-outline', tone: 'danger' },
  note: { icon: 'chatbubble-outline', tone: 'info' },
};

/** Returns the owner's name, or null for the user's own lead. */
function useOtherOwnerName(lead) {
  const { userId } = useSession();
  const getName = useMemberNames();
  return lead.ownerId === userId ? null : preventLineBreaks(getName(lead.ownerId, lead.ownerName));
}

function VisitRow({ item: { lead }, ...rowProps }) {
  const { t } = useTranslation('visit');
  const formatters = useFormatters();
  const ownerName = useOtherOwnerName(lead);
  const visit = { visitAt: lead.bookedVisitAt, partySize: lead.bookedPartySize };
  const description = describeVisit(visit, { t, formatters });
  const isRefused = isBookingRefused(lead);
  const caption = isRefused ? (
    <>
      <AppText variant="caption" color="danger">
        {t('refusal.mark')}
      </AppText>
      {` · ${joinCaption([formatVisitTime(formatters, lead.bookedVisitAt), ownerName])}`}
    </>
  ) : (
    joinCaption(ownerName ? [description, ownerName] : [t('visit'), description])
  );

  return (
    <Row
      leading={<IconCircle icon="calendar-outline" tone={isRefused ? 'danger' : 'accent'} />}
      caption={caption}
      action={<CallLeadButton lead={lead} />}
      {...rowProps}
    />
  );
}

function NoShowRow({ item: { lead }, ...rowProps }) {
  const { t } = useTranslation('visit');
  const styles = useStyles(createStyles);
  const { getDayOffset, formatDay, formatTime } = useFormatters();
  const ownerName = useOtherOwnerName(lead);
  const formatMissedAt = getDayOffset(lead.bookedVisitAt) === 0 ? formatTime : formatDay;

  return (
    <Row
      leading={<IconCircle icon="calendar-clear-outline" tone="danger" />}
      caption={
        <>
          <AppText variant="caption" color="danger">
            {t('noShow')}
          </AppText>
          {` · ${joinCaption([formatMissedAt(lead.bookedVisitAt), ownerName])}`}
        </>
      }
      action={
        <View style={styles.actions}>
          <BookVisitButton
            // A list recycles its rows, and the open sheet must not pass to another lead.
            key={lead.id}
            lead={lead}
            size="small"
            label={t('rebook')}
            aria-label={t('rebookLead', { name: lead.name })}
          />
          <CallLeadButton lead={lead} />
        </View>
      }
      {...rowProps}
    />
  );
}

function UpdateRow({ item: { lead, kind, occurredAt, hasNote }, ...rowProps }) {
  const { t } = useTranslation('reminder');
  const { formatDayTime } = useFormatters();
  const getName = useMemberNames();

  function describeNote({ authorId, authorName, text, booking }) {
    return t('updates.note', {
      author: getName(authorId, authorName) ?? t('lead:timeline.salesOffice'),
      text: booking ? t(`visit:actions.${booking}`) : collapseWhitespace(text),
    });
  }

  const caption = joinCaption([
    kind !== 'note' && t(`updates.kinds.${kind}`),
    hasNote ? describeNote(lead.noteForOwner) : formatDayTime(occurredAt),
  ]);

  return (
    <Row
      leading={<IconCircle {...UPDATE_ICONS[kind]} />}
      caption={caption}
      captionLineCount={1}
      trailing={<Icon name="chevron-forward" size={16} />}
      {...rowProps}
    />
  );
}

function FollowUpRow({ item: { lead }, ...rowProps }) {
  const { t } = useTranslation('reminder');
  const { getDayOffset, formatDayTime } = useFormatters();
  const { nextFollowUpAt, lastFollowUpNote } = lead;
  const dayOffset = getDayOffset(nextFollowUpAt);
  const isOverdue = dayOffset < 0;

  return (
    <Row
      leading={<IconCircle icon="time-outline" tone="warning" />}
      caption={
        <>
          <AppText variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
            {isOverdue ? t('due.overdue', { count: -dayOffset }) : formatDayTime(nextFollowUpAt)}
          </AppText>
          {lastFollowUpNote ? ` · ${collapseWhitespace(lastFollowUpNote)}` : null}
        </>
      }
      action={<CallLeadButton lead={lead} />}
      {...rowProps}
    />
  );
}

function MajorAccountRow({ item, ...rowProps }) {
  const navigation = useNavigation();
  const majorAccount = item.lead;
  const phone = useMajorAccountPhone(majorAccount.id);

  return (
    <FollowUpRow
      {...rowProps}
      item={item}
      leading={<IconCircle icon="business-outline" tone="warning" />}
      action={phone ? <CallLeadButton lead={{ ...majorAccount, phone }} /> : null}
      onPress={() => navigation.navigate('TaskDetail', { taskId: majorAccount.id })}
    />
  );
}

const ROWS_BY_TYPE = {
  visit: VisitRow,
  noShow: NoShowRow,
  update: UpdateRow,
  followUp: FollowUpRow,
  majorAccount: MajorAccountRow,
};

export default function AgendaRow({ item }) {
  const navigation = useNavigation();
  const ItemRow = ROWS_BY_TYPE[item.type];

  return (
    <ItemRow
      item={item}
      title={item.lead.name}
      onPress={() => navigation.navigate('LeadDetail', { leadId: item.lead.id })}
    />
  );
}

const createStyles = ({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.xs },
});
