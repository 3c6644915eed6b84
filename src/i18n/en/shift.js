export default {
  notification: {
    channelName: 'Shift',
    title: "You're on shift",
    backgroundBody: 'Footfall is recording your route until you stop the shift.',
    foregroundBody: 'Footfall records your route only while the app is open.',
  },
};
