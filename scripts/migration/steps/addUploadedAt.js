// The upload time of a record from before 2.0.0 is unknown. Check-ins have always had one.

function createStep(collection) {
  return {
    name: `add-uploaded-at-to-${collection}`,
    collection,
    listWrites: ({ id, uploadedAt }) =>
      uploadedAt === undefined
        ? [{ type: 'update', path: `${collection}/${id}`, fields: { uploadedAt: null } }]
        : [],
  };
}

export const addUploadedAtSteps = ['leads', 'followUps', 'shifts'].map(createStep);
