// The modal sheets that are on screen, from the bottom one to the top one.

import { createStore } from 'zustand/vanilla';

export const sheetStore = createStore((set) => ({
  sheetIds: [],

  addSheet: (sheetId) => set(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] })),
  removeSheet: (sheetId) =>
    set(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) })),
}));
