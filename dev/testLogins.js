// The seeded accounts that the preview offers. They exist only in the emulators.

import { getUser } from './seed/staff.js';

function createLogin(userId, description) {
  const { id, displayName, phone } = getUser(userId);
  return { id, displayName, phone, description };
}

export const TEST_LOGINS = {
  prospector: createLogin('li-na', 'Prospector, East Team'),
  manager: createLogin('wang-fang', 'Manager, East Team'),
  director: createLogin('zhao-lan', 'Director'),
  newMember: createLogin('song-jia', 'Prospector without tasks or leads'),
  teamlessProspector: createLogin('lin-yu', 'Prospector without a team'),
  teamlessManager: createLogin('he-ping', 'Manager without a team'),
  newUser: {
    id: null,
    displayName: 'New user',
    phone: '13800000099',
    description: 'No account yet',
  },
};
