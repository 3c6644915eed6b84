// Where the seeded teams work, in columns and rows of the street grid.

function createBounds([west, east], [north, south]) {
  return { west, east, north, south };
}

export const METRO_EXIT = { column: 3, row: 1 };
export const MALL_ENTRANCE = { column: 0, row: 4 };

/** Each district has one route task a day. `titles[0]` is today's title. */
export const DISTRICTS = [
  {
    id: 'riverside',
    teamId: 'east',
    titles: ['Riverside office towers', 'Finance Street lunch hour', 'Riverside promenade'],
    leadTarget: 8,
    bounds: createBounds([0, 6], [-6, 2]),
    boundsByUserId: {
      'li-na': createBounds([0, 3], [-2, 2]),
      'zhang-wei': createBounds([4, 6], [-6, 2]),
      'luo-xin': createBounds([0, 3], [-6, -3]),
    },
  },
  {
    id: 'garden',
    teamId: 'east',
    titles: ['Garden Road compounds', 'School pick-up on Garden Road', 'Sunrise Mall forecourt'],
    leadTarget: 5,
    bounds: createBounds([-4, 3], [3, 8]),
    boundsByUserId: {
      'yang-fan': createBounds([-4, -1], [3, 8]),
      'liu-jia': createBounds([0, 3], [3, 6]),
      'chen-siyuan': createBounds([0, 3], [5, 8]),
      'guo-tao': createBounds([-3, 1], [4, 7]),
    },
  },
  {
    id: 'tech-park',
    teamId: 'west',
    titles: ['Westgate Tech Park', 'Westgate bus interchange'],
    leadTarget: 6,
    bounds: createBounds([-13, -6], [-5, 2]),
    boundsByUserId: {
      'huang-lei': createBounds([-9, -6], [-5, -1]),
      'zhou-ting': createBounds([-13, -10], [-5, -1]),
      'xie-ming': createBounds([-13, -6], [0, 2]),
    },
  },
  {
    id: 'university',
    teamId: 'north',
    titles: ['University quarter', 'North Station square'],
    leadTarget: 6,
    bounds: createBounds([-5, 2], [-14, -9]),
    boundsByUserId: {
      'tang-yue': createBounds([-5, -2], [-14, -9]),
      'gao-xiang': createBounds([-1, 2], [-14, -9]),
    },
  },
];
