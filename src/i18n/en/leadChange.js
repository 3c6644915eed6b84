export default {
  lostReasons: {
    notInterested: 'Not interested',
    overBudget: 'Over budget',
    boughtElsewhere: 'Bought elsewhere',
    unreachable: "Can't be reached",
    other: 'Another reason',
  },
  lost: { title: 'Why is {{name}} lost?' },
  timeline: { handedOver: 'To {{ownerName}}', administrator: 'Administrator' },
  handover: {
    action: 'Hand over',
    actionCount: 'Hand over {{leadCount}}',
    title: 'Hand over {{name}}',
    titleMany: 'Hand over {{leadCount}} leads',
    message: 'You keep the points earned so far. Later visits count for the new owner.',
    manager: 'Manager',
    emptyTitle: 'No teammates yet',
    emptyMessage: 'Leads can be handed over once someone else joins your team.',
  },
  phone: {
    action: 'Correct number',
    denials: {
      visited: 'Not possible after a visit.',
      imported: 'Not possible for an imported customer.',
      excluded: 'Ask your manager to restore this lead first.',
    },
    headline: 'Correct <accent>number</accent>',
    save: 'Save number',
  },
  deletion: {
    denials: {
      notNew: 'Only a new lead can be deleted.',
      imported: 'An imported customer cannot be deleted.',
      excluded: 'An excluded lead cannot be deleted.',
      transferred: 'Someone else added it.',
    },
    othersNotes_one: '{{count}} follow-up by {{names}} is deleted with it.',
    othersNotes_other: '{{count}} follow-ups by {{names}} are deleted with it.',
    unknownNotes: "Any colleague's follow-ups are deleted with it.",
    nameSeparator: ', ',
  },
};
