export default {
  header: {
    morning: 'Morning, ',
    afternoon: 'Afternoon, ',
    evening: 'Evening, ',
    withoutName: {
      morning: 'Good <accent>morning</accent>',
      afternoon: 'Good <accent>afternoon</accent>',
      evening: 'Good <accent>evening</accent>',
    },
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
        "You, your manager and the project's directors. Colleagues can't. It's deleted after 90 days.",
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
  hero: {
    onShift: 'On shift · since {{time}}',
    offShift: 'Off shift',
    beforeShift: 'Ready to go?',
    afterShift: 'Good work',
    notTracking: "Your location isn't recorded",
    distance: 'Traveled today: {{distance}}',
    openRoute: "Open today's route",
    addLead: 'Add lead',
    start: 'Start shift',
    stop: 'Stop shift',
  },
  stats: {
    leadsToday: 'Leads today',
    distance: 'km traveled',
    rank: 'In team',
    checkIns: 'Check-ins',
  },
  stop: {
    title: 'Stop your shift?',
    message: 'Footfall stops using your location. You can still add leads, and start again later.',
    confirm: 'Stop now',
    cancel: 'Keep going',
  },
  warnings: {
    denied: { title: 'Route paused', message: 'Location access was turned off during your shift.' },
    approximate: { title: 'Route paused', message: 'Precise location is off for Footfall.' },
    servicesOff: { title: 'Route paused', message: "Your phone's location is switched off." },
    stale: { title: 'No GPS signal', message: "Your route isn't being recorded. Move outdoors." },
    inaccurate: {
      title: 'Weak GPS signal',
      message: 'Your route continues once you are outdoors.',
    },
    foreground: {
      title: 'Recording only while open',
      message: 'Locking the phone leaves a gap in your route.',
    },
  },
  interruption: {
    title: 'Route stopped for {{duration}}',
    prompt: 'See how to prevent it.',
    explanation:
      "No location arrived from {{start}} to {{end}}. If you weren't underground, your phone stopped Footfall to save battery. The steps below prevent that.",
    dismiss: 'Got it',
  },
  links: {
    history: 'Route history',
    historyCaption: 'Replay any of your last 90 days',
    health: 'Tracking health',
    healthCaption: 'Check that this phone records your route',
  },
  summary: {
    headline: 'Shift <accent>complete</accent>',
    rank: '#{{rank}} in team',
    expired: 'Your shift was still running, so it ended by itself at 23:59.',
    longestGap: 'Longest {{period}}',
    noRoute: 'No route was recorded on this shift.',
    privacy: 'The image has no customer details and no map.',
    offline: "You're offline. This shift is saved on your phone and uploads when you have signal.",
    replay: 'Replay route',
    share: 'Share image',
    shareTitle: 'Share your shift',
  },
  health: {
    overline: 'This phone',
    headline: 'Tracking <accent>health</accent>',
    allPassing: 'This phone is set up to record your route',
    failing_one: '{{count}} thing needs your attention',
    failing_other: '{{count}} things need your attention',
    allow: 'Allow',
    restart: 'Restart',
    review: 'Review',
    permission: {
      title: 'Location access',
      background: 'Always allowed, used only on shift',
      foreground: 'Only while open. Choose “Always” or “All the time” to avoid gaps.',
      undetermined: 'Needed to show your manager and directors your route, on shift only.',
      denied: "Not allowed, so a route can't be recorded.",
      servicesOff: 'Location is switched off on this phone.',
    },
    precision: {
      title: 'Precise location',
      precise: 'On',
      approximate: 'Off. Routes and check-ins need it.',
    },
    notification: {
      title: 'Shift notification',
      granted: 'Shows while you are on shift',
      undetermined: 'Allow it to see when a shift is running.',
      denied: 'Off. Shifts still work, but nothing reminds you that one is running.',
    },
    battery: {
      title: 'Battery optimization',
      unrestricted: 'Off for Footfall',
      optimized: 'On. Your phone may stop Footfall in the background.',
    },
    fix: {
      title: 'Last location',
      offShift: 'Not recorded off shift',
      paused: 'Paused until location is available again',
      searching: 'Looking for GPS…',
      recent: '{{age}} · ±{{accuracyM}} m',
      inaccurate: 'Too rough to record (±{{accuracyM}} m). Move outdoors.',
      stale: 'None since {{time}}. Move outdoors or restart tracking.',
    },
    upload: {
      title: 'Last upload',
      idle: 'Up to date',
      recent: '{{age}}',
      delayed: 'Waiting since {{time}}. Everything is safe on this phone.',
    },
  },
  manufacturers: {
    title: 'Keep Footfall running',
    message:
      'Many phones close apps to save battery. Set this once; menu names vary a little by model.',
    openSettings: 'Open app settings',
    xiaomi: {
      name: 'Xiaomi · Redmi',
      first: "In Footfall's app settings, turn on Autostart.",
      second: 'On the same page, open Battery saver and choose No restrictions.',
      third: "In recent apps, hold Footfall's card and tap the padlock.",
    },
    huawei: {
      name: 'Huawei · Honor',
      first: 'Search Settings for App launch, and turn off Manage automatically for Footfall.',
      second: 'In the box that appears, turn on all three switches, including Run in background.',
      third: "In recent apps, pull Footfall's card down until a padlock shows.",
    },
    oppo: {
      name: 'OPPO · OnePlus · realme',
      first: "In Footfall's app settings, open Battery usage and allow background activity.",
      second: 'Search Settings for Auto launch, and turn it on for Footfall.',
      third: "In recent apps, open the menu on Footfall's card and tap Lock.",
    },
    vivo: {
      name: 'vivo · iQOO',
      first:
        'Under Battery in Settings, open background power use and allow high use for Footfall.',
      second: 'Search Settings for Autostart, and turn it on for Footfall.',
      third: "In recent apps, pull Footfall's card down and lock it.",
    },
    samsung: {
      name: 'Samsung',
      first: "In Footfall's app settings, open Battery and choose Unrestricted.",
      second:
        'Search Settings for Background usage limits, and take Footfall off both sleeping lists.',
      third: 'Leave Power saving off while you are on shift.',
    },
    apple: {
      name: 'iPhone',
      first: "In Footfall's app settings, set Location to Always and turn on Precise Location.",
      second: 'Keep Background App Refresh on and Low Power Mode off while you are on shift.',
      third: "Don't swipe Footfall away in the app switcher until you have stopped your shift.",
    },
    other: {
      name: 'Other Android',
      first: "In Footfall's app settings, open Battery and allow unrestricted background use.",
      second: 'Leave Battery Saver off while you are on shift.',
      third: "Don't clear Footfall from recent apps until you have stopped your shift.",
    },
  },
  errors: {
    denied: "A shift records your route, so it can't start without location. Allow it in settings.",
    approximate:
      'Approximate location is too rough for routes and check-ins. Turn on precise location for Footfall in settings.',
    servicesOff: "Turn on your phone's location services in settings, then start your shift.",
    dayEnded: 'Shifts end at 23:59. You can start a new one at midnight.',
  },
};
