export default {
  header: {
    morning: 'Morning, ',
    afternoon: 'Afternoon, ',
    evening: 'Evening, ',
    openProfile: 'Open your profile',
  },
  notification: {
    channelName: 'Shift',
    reminderChannelName: 'Follow-up reminders',
    title: "You're on shift",
    backgroundBody: 'Footfall is recording your route until you stop the shift.',
    foregroundBody: 'Footfall records your route only while the app is open.',
    pausedBody: "Your route isn't being recorded. Open Footfall to fix it.",
  },
  notNow: 'Not now',
  intro: {
    title: 'Before your first shift',
    visibility: {
      title: 'Who sees your route',
      message:
        "You, your manager and the project's directors. Teammates can't. It's deleted after 90 days.",
    },
    offShift: {
      title: 'Only on shift',
      message:
        'Footfall uses your location, even with the app closed, until you stop the shift or 23:59. Never off shift.',
    },
    battery: {
      title: 'It uses more battery',
      message: 'Continuous background location drains the battery. Charge up before a long day.',
    },
    confirm: 'Continue',
  },
  background: {
    title: 'Keep recording in your pocket?',
    allowed: {
      title: 'In the background',
      message: 'Your whole route counts. Choose “Always” or “All the time” when your phone asks.',
    },
    skipped: {
      title: 'Only while Footfall is open',
      message: 'Recording pauses when you lock the phone or switch apps, and shows as a gap.',
    },
    allow: 'Allow in background',
    skip: 'Only while open',
  },
  problemTitles: {
    denied: 'Allow location to start',
    approximate: 'Turn on precise location',
    servicesOff: 'Location is switched off',
  },
  startFailed: "Your shift didn't start",
  errors: {
    denied: "A shift records your route, so it can't start without location. Allow it in settings.",
    approximate:
      'Approximate location is too rough for routes and check-ins. Turn on precise location for Footfall in settings.',
    servicesOff: "Turn on your phone's location services in settings, then start your shift.",
    dayEnded: 'Shifts end at 23:59. You can start a new one at midnight.',
  },
};
