export default {
  groups: { work: 'Work', account: 'Account', app: 'App' },
  figures: {
    title: {
      prospector: 'This month',
      manager: 'Team · This month',
      director: 'Project · This month',
    },
    rank: { prospector: '#{{rank}} in team', manager: '#{{rank}} in project' },
    score: 'Score',
  },
  team: 'Team',
  noTeam: 'None yet',
  trackingHealth: 'Tracking health',
  routeHistory: 'Route history',
  uploadQueue: 'Upload queue',
  name: 'Name',
  editName: {
    title: 'Change your name',
    message: 'Records that you already saved keep the old one.',
  },
  language: { title: 'Language', system: 'System', en: 'English', zh: '简体中文' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  version: 'Version',
  signOut: {
    title: 'Sign out?',
    message: 'Sign in again with a texted code or a passkey.',
    onShiftMessage: 'This also ends your shift.',
    confirm: 'Yes, sign out',
    queuedTitle_one: '{{count}} item is still queued',
    queuedTitle_other: '{{count}} items are still queued',
    routeQueuedTitle: 'Your route is still queued',
    queuedMessage:
      "Queued work stays on this phone until you sign in here again. Your team can't see it until then.",
    confirmQueued: 'Sign out anyway',
  },
  passkeys: {
    title: 'Passkeys',
    headline: 'Your <accent>passkeys</accent>',
    subtitle: 'Sign in with your fingerprint, face or screen lock.',
    add: 'Add a passkey',
    emptyTitle: 'No passkeys yet',
    emptyMessage: "Add one, and you won't have to wait for a text message.",
    name: 'Passkey',
    addedAt: 'Added {{date}}',
    lastUsedAt: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    remove: 'Remove passkey',
    removeTitle: 'Remove this passkey?',
    removeMessage: 'It will no longer sign you in. Your mobile number still does.',
    removeConfirm: 'Remove',
  },
  privacy: {
    title: 'What Footfall records',
    headline: 'What is <accent>recorded</accent>',
    subtitle: 'Your location is never read off shift.',
    visibleTo: 'Seen by',
    keptFor: 'Kept',
    route: {
      title: 'Your route',
      description:
        'On shift, your location and battery level every 30 seconds or 25 meters, and whether the location was simulated. A shift ends at 23:59 at the latest.',
      visibleTo: 'You, your manager and the director',
      keptFor: '{{days}} days',
    },
    checkIns: {
      title: 'Shifts and check-ins',
      description: 'When each shift starts and ends, and the photo, place and time of a check-in.',
      visibleTo: 'You, your manager and the director',
      keptFor: 'Until your company deletes them',
    },
    leads: {
      title: 'Leads and follow-ups',
      description:
        'The details you enter and, on shift, where you added the lead. Leads stay with the team if you leave.',
      visibleTo:
        'You, your manager, the director, on-site sales, and a colleague who enters the same number',
      keptFor: 'Until your company deletes them',
    },
    account: {
      title: 'Your account',
      description:
        'Your name, mobile number, role and team. Your fingerprint and face never leave your phone.',
      visibleTo: 'Your manager and the director. Colleagues see your name and results',
      keptFor: 'Until your company deletes the account',
    },
  },
};
