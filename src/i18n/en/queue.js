export default {
  overline: 'Saved on this phone',
  headline: 'Upload <accent>queue</accent>',
  uploadNow: 'Upload now',
  copy: 'Copy',
  copied: 'Copied',
  dependents: 'Also waiting',
  distanceFromPoint: '{{distance}} from the point',
  storageFailure: 'Phone storage problem',
  status: {
    storage: "Uploads can't use your phone's storage. Free up space or restart the phone.",
    offline: "You're offline. These upload when signal returns.",
    unreachable: "Can't reach the server. Footfall keeps trying.",
    uploading: 'Uploading, oldest first.',
  },
  empty: {
    title: 'Everything is uploaded',
    message: 'What you save without signal waits here until it can be sent.',
  },
  kinds: {
    lead: 'New lead',
    edit: 'Lead edit',
    status: 'Status change',
    phone: 'Number correction',
    handover: 'Hand-over',
    delete: 'Lead deletion',
    followUp: 'Follow-up',
    excluded: 'Lead exclusion',
    restored: 'Lead restoration',
    checkIn: 'Check-in',
    majorAccount: 'Major account',
    route: 'Shift route',
  },
  route: {
    shiftStart: 'Shift start',
    shiftEnd: 'Shift end',
    points_one: '{{count}} point',
    points_other: '{{count}} points',
  },
  fields: {
    name: 'Name',
    phone: 'Phone',
    intention: 'Intention',
    notes: 'Notes',
    reason: 'Reason',
    owner: 'New owner',
    task: 'Task',
    status: 'Status',
    method: 'Method',
    visit: 'Visit',
    nextFollowUp: 'Next follow-up',
    distance: 'Distance',
    position: 'Location',
    companyName: 'Company',
    contact: 'Contact',
    headcount: 'Headcount',
    address: 'Address',
    period: 'Time',
    content: 'Contains',
  },
  duplicate: {
    merge: 'Add my notes to this lead',
    summary: 'Also met this customer: {{name}}, intention {{intention}}.',
    deleted: 'That lead has since been deleted. Tap Retry to upload yours.',
  },
  discard: {
    action: 'Discard',
    titles: {
      lead: 'Discard this lead?',
      leadChange: 'Discard this change?',
      followUp: 'Discard this follow-up?',
      accountFollowUp: 'Discard this follow-up?',
      leadReview: 'Discard this review?',
      checkIn: 'Discard this check-in?',
      majorAccount: 'Discard this major account?',
      route: 'Discard this route?',
    },
    message: "It is deleted from this phone. This can't be undone.",
    dependentsMessage_one:
      "It is deleted from this phone, with the {{count}} record you added to it. This can't be undone.",
    dependentsMessage_other:
      "It is deleted from this phone, with the {{count}} records you added to it. This can't be undone.",
    routeMessage:
      "The part that couldn't be uploaded is deleted from this phone. This can't be undone.",
    confirm: 'Discard for good',
    cancel: 'Keep it',
  },
  errors: {
    denied:
      "The server didn't accept this. Check your phone's date and time and retry, or ask your manager.",
    noAccess:
      "You're no longer in the team this was saved for. It uploads by itself if you join again.",
    photoUnreadable:
      "The photo couldn't be read from your phone's storage. Restart the phone, then retry.",
    shiftEnded:
      'This shift had already ended, for example because you started one on another phone.',
    uploadFailed:
      "Footfall couldn't upload this. Retry, or copy what you need. It's tried again after the next update.",
    duplicateLead: 'This phone number is already a lead on this project.',
    leadDeleted:
      'The lead was deleted before this could be uploaded. Copy anything you still need, then discard this.',
    leadInFormerTeam: 'This lead stayed with your former team, so ask them to make this change.',
    majorAccountReassigned:
      'This account now belongs to {{ownerName}}. Copy your note and send it to them.',
    leadReassigned: 'This lead now belongs to {{ownerName}}, so ask them to make this change.',
    superseded:
      'This lead was changed again later. Copy anything you still need, then discard this.',
    recipientLeft: '{{ownerName}} is no longer in your team, so the lead stays with you.',
    phoneTaken: '{{name}} has already registered this number, so the lead keeps its old one.',
    phoneNotCorrectable: "This customer has visited, so the number can't be corrected.",
    leadNotDeletable: "This lead is no longer new, so it can't be deleted.",
    leadImported: 'This customer was imported, so the lead and its number stay as they are.',
    leadExcluded:
      'This lead has been excluded, so it and its number stay as they are until it is restored.',
    leadTransferred:
      "Someone else added this lead, so it can't be deleted. Mark it as lost instead.",
  },
};
