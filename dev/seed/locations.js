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
    scenario: 'street',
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
    scenario: 'community',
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
    scenario: 'company',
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
    scenario: 'community',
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

/** Where the districts took turns in earlier months. `leadRate` is leads per person and day. */
export const HISTORY_PLACES = [
  ['riverside', 'Riverside promenade', 'street', 'route', [2, -1], 0.3],
  ['riverside', 'Metro exit 3 booth', 'street', 'checkin', [3, 1], 0.5],
  ['riverside', 'Finance Street lunch hour', 'company', 'route', [1, -2], 0.25],
  ['garden', 'Sunrise Mall stand', 'mall', 'checkin', [0, 4], 0.7],
  ['garden', 'Garden Road compounds', 'community', 'route', [-2, 6], 0.35],
  ['garden', 'Outside Parkside Manor', 'competitor', 'route', [2, 7], 0.2],
  ['tech-park', 'Westgate Tech Park', 'company', 'route', [-9, -3], 0.4],
  ['tech-park', 'Westgate bus interchange', 'street', 'route', [-10, 1], 0.2],
  ['university', 'University quarter', 'community', 'route', [-3, -12], 0.3],
  ['university', 'North Station square', 'other', 'route', [1, -10], 0.25],
].map(([districtId, title, scenario, mode, [column, row], leadRate]) => ({
  districtId,
  title,
  scenario,
  mode,
  gridPoint: { column, row },
  leadRate,
}));
