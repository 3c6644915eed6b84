export function buildMajorAccountFollowUpsQuery({ taskId }) {
  return { collection: 'accountFollowUps', filters: [['taskId', '==', taskId]] };
}
