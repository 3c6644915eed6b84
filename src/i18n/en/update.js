export default {
  headline: 'Time to <accent>update</accent>',
  subtitle: 'Your company needs Footfall {{minimumVersion}} or later. You have {{appVersion}}.',
  download: 'Get the update',
  askManager: 'Ask your manager for the new version.',
  askAdministrator: 'Ask your Footfall administrator for the new version.',
  linkFailed: "The link couldn't be opened. {{advice}}",
  saved: {
    records_one: '{{count}} record is safe on this phone',
    records_other: '{{count}} records are safe on this phone',
    recordsAndRoute_one: '{{count}} record and your route are safe on this phone',
    recordsAndRoute_other: '{{count}} records and your route are safe on this phone',
    route: 'Your route is safe on this phone',
    message: "Uploads resume after the update. Don't uninstall the app first.",
  },
  uploaded: {
    title: 'Everything is uploaded',
    message: 'No records are waiting on this phone.',
  },
  shift: {
    title: "You're still on shift",
    message: 'Your route is being recorded. Open Footfall after updating to carry on.',
    stopMessage:
      'Footfall stops using your location and keeps your route. You can start again after the update.',
  },
};
