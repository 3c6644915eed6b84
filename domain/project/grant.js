// A grant, `{ projectId, phone, role }`, gives the owner of a phone number a role in a project.

export function getGrantId({ projectId, phone }) {
  return `${projectId}_${phone}`;
}

/** Returns the user fields that follow from all `grants` of a user who has no team. */
export function resolveRoleFields(grants) {
  const directorGrant = grants.find((grant) => grant.role === 'director');
  if (directorGrant) {
    return { role: 'director', projectId: directorGrant.projectId, grantedProjectIds: [] };
  }
  return {
    role: grants.length > 0 ? 'manager' : 'prospector',
    projectId: null,
    grantedProjectIds: grants.map((grant) => grant.projectId).sort(),
  };
}
