export default {
  seeAll_one: 'See all',
  seeAll_other: 'See all {{count}}',
  due: {
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
    call: 'Call {{name}}',
  },
  agenda: {
    title: 'To do',
    headline: 'Your <accent>to-do list</accent>',
    nothingDue: 'Nothing due today',
    groups: {
      visitsToday: 'Visits today',
      noShows: 'No-shows',
      updates: 'Unread',
      overdue: 'Overdue',
      today: 'Due today',
      laterVisits: 'Later visits',
      upcoming: 'Coming up',
    },
    emptyTitle: 'Nothing planned',
    emptyMessage: 'Book a visit or pick a next date for a lead, and Footfall reminds you.',
  },
  permission: {
    title: 'Reminders are off',
    message: 'Allow notifications.',
    enable: 'Turn on',
  },
  notification: { title: 'Follow up with {{name}}', body: 'You planned a follow-up for now.' },
  dialFailure: {
    title: "The call wasn't placed",
    message: 'You can reach {{name}} on this number.',
  },
  updates: {
    markAllSeen: 'Mark all read',
    note: '{{author}}: {{text}}',
    kinds: {
      visited: 'Came to visit',
      revisited: 'Visited again',
      returned: 'Lost lead came back',
      subscribed: 'Subscribed',
      signed: 'Signed',
      bookingRefused: 'Booking not accepted',
    },
  },
};
