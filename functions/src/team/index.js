export { createTeam } from './createTeam.js';
export { joinTeam, validateInvite } from './joinTeam.js';
export { regenerateInvite } from './regenerateInvite.js';
export { removeTeamMember } from './removeTeamMember.js';
