export default {
  seeAll_one: 'See all',
  seeAll_other: 'See all {{count}}',
  due: {
    title: 'Follow-ups due',
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
    call: 'Call {{name}}',
    emptyTitle: 'Nothing due today',
    emptyMessage: 'Pick a next date when you add a follow-up, and Footfall reminds you.',
    next: 'Next: {{name}} · {{time}}',
  },
  list: {
    headline: 'Your <accent>follow-ups</accent>',
    groups: { overdue: 'Overdue', today: 'Today', upcoming: 'Coming up' },
    emptyTitle: 'No follow-ups planned',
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
  unseenStages: {
    title: 'Sales office news',
    clear: 'Clear',
    more: '{{total}} more',
    stages: {
      visited: 'Came to visit · {{time}}',
      subscribed: 'Subscribed · {{time}}',
      signed: 'Signed · {{time}}',
    },
  },
};
