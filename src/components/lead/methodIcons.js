export const METHOD_ICONS = {
  call: 'call-outline',
  visit: 'walk-outline',
  message: 'chatbubble-outline',
};
