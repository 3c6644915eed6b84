export function buildUserCheckInsQuery({ userId }) {
  return { collection: 'checkIns', filters: [['userId', '==', userId]] };
}
