// The content of a queue item, or of a route entry, as text.

import { pickEditableFields } from '../../domain/lead/leadFields.js';
import { formatPhone } from '../../domain/phone.js';
import { collapseWhitespace } from '../../domain/text.js';
import { describeVisit } from './describeVisit.js';
import { joinCaption } from './joinCaption.js';

function formatPosition({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** `lead` is undefined when the phone has no copy of it. */
function getCustomerValues(lead) {
  return { name: lead?.name, phone: lead && formatPhone(lead.phone) };
}

function describeLead(lead, { t }) {
  const values = {
    ...getCustomerValues(lead),
    ...pickEditableFields(lead),
    task: lead.sourceTaskTitle,
  };
  return {
    icon: 'person-add-outline',
    kind: t('kinds.lead'),
    subject: lead.name,
    summary: values.phone,
    values,
  };
}

function describeLeadChange(change, { t, lead }) {
  const { name = lead?.name, notes, fieldStatus, lostReason, ownerName } = change;
  const status = fieldStatus && t(`common:leadStatus.${fieldStatus}`);
  const phone = change.phone && formatPhone(change.phone);
  return {
    icon: change.kind === 'delete' ? 'trash-outline' : 'create-outline',
    kind: t(`kinds.${change.kind}`),
    subject: name,
    summary: status ?? ownerName ?? phone ?? notes,
    values: {
      ...getCustomerValues(lead),
      ...pickEditableFields(change),
      ...(phone && { phone }),
      task: change.sourceTaskTitle,
      owner: ownerName,
      status,
      reason: lostReason && t(`leadChange:lostReasons.${lostReason}`),
    },
  };
}

function describeBooking(followUp, { t, formatters, lead }) {
  const visit = describeVisit(followUp, { t, formatters });
  return {
    icon: 'calendar-outline',
    kind: t(`visit:actions.${followUp.booking}`),
    subject: lead?.name,
    summary: visit,
    values: { ...getCustomerValues(lead), visit },
  };
}

function describeFollowUp({ method, note, nextAt }, { t, formatters, lead }) {
  return {
    icon: 'chatbubble-outline',
    kind: t('kinds.followUp'),
    subject: lead?.name,
    summary: note,
    values: {
      ...getCustomerValues(lead),
      method: t(`lead:methods.${method}`),
      notes: note,
      nextFollowUp: nextAt && formatters.formatDayTime(nextAt),
    },
  };
}

function describeMajorAccountFollowUp(followUp, context) {
  const description = describeFollowUp(followUp, { ...context, lead: undefined });
  const { companyName } = followUp;
  return { ...description, subject: companyName, values: { companyName, ...description.values } };
}

function describeLeadReview({ decision, reason }, { t, lead }) {
  return {
    icon: decision === 'excluded' ? 'ban-outline' : 'refresh-outline',
    kind: t(`kinds.${decision}`),
    subject: lead?.name,
    summary: reason,
    values: { ...getCustomerValues(lead), reason },
  };
}

function describeCheckIn(checkIn, { t, formatters }) {
  const distance = formatters.formatDistance(checkIn.distanceM);
  return {
    icon: 'camera-outline',
    kind: t('kinds.checkIn'),
    subject: checkIn.taskTitle,
    summary: t('distanceFromPoint', { distance }),
    values: { task: checkIn.taskTitle, distance, position: formatPosition(checkIn) },
  };
}

function describeMajorAccount({ majorAccount }, { t }) {
  const { companyName, contact, headcount, address, notes } = majorAccount;
  return {
    icon: 'business-outline',
    kind: t('kinds.majorAccount'),
    subject: companyName,
    summary: contact,
    values: {
      companyName,
      contact,
      headcount,
      address,
      position: formatPosition(majorAccount),
      notes,
    },
  };
}

function describeRoute(route, { t, formatters }) {
  const { formatDay, formatDayTime, formatTime } = formatters;
  const parts = [
    route.hasShiftStart && t('route.shiftStart'),
    route.pointCount > 0 && t('route.points', { count: route.pointCount }),
    route.hasShiftEnd && t('route.shiftEnd'),
  ];
  const content = joinCaption(parts);
  return {
    icon: 'walk-outline',
    kind: t('kinds.route'),
    summary: `${formatDay(route.startAt)} · ${content}`,
    values: { period: `${formatDayTime(route.startAt)}–${formatTime(route.endAt)}`, content },
  };
}

export const DESCRIBERS = {
  lead: describeLead,
  leadChange: describeLeadChange,
  followUp: (followUp, context) =>
    (followUp.booking ? describeBooking : describeFollowUp)(followUp, context),
  leadReview: describeLeadReview,
  checkIn: describeCheckIn,
  majorAccount: describeMajorAccount,
  accountFollowUp: describeMajorAccountFollowUp,
  route: describeRoute,
};

/**
 * Returns the `icon`, `title` and `caption` of the item's row, and the `heading` and `fields`, each
 * `{ label, value }`, of its details. `context` is `{ t, formatters, lead }`.
 */
export function describeQueueItem({ type, payload, queuedAt }, context) {
  const { t, formatters } = context;
  const { icon, kind, subject, summary, values } = DESCRIBERS[type](payload, context);
  const [title, ...captionParts] = [subject, kind, summary].filter(Boolean);
  return {
    icon,
    title,
    caption: collapseWhitespace(joinCaption(captionParts)),
    heading: `${kind} · ${formatters.formatDayTime(queuedAt)}`,
    fields: Object.entries(values)
      .filter(([, value]) => value)
      .map(([key, value]) => ({ label: t(`fields.${key}`), value: String(value) })),
  };
}
