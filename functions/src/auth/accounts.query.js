export function buildUsersByPhoneQuery({ phone }) {
  return { collection: 'users', filters: [['phone', '==', phone]] };
}

export function buildPhoneGrantsQuery({ phone }) {
  return { collection: 'grants', filters: [['phone', '==', phone]] };
}
