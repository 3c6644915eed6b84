// Line drawings on a 120 × 120 grid. Each has an `outline` path and one `accent` path.

function buildCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

export const ILLUSTRATION_PATHS = {
  leads: {
    outline: `M72 79H36a5 5 0 0 1-5-5V45a5 5 0 0 1 5-5h46a5 5 0 0 1 5 5v19 ${buildCircle(48, 54, 5)} M39 70c1-9 17-9 18 0 M65 52h14 M65 59h9`,
    accent: `${buildCircle(85, 77, 9)} M85 73v8 M81 77h8`,
  },
  search: {
    outline: `${buildCircle(56, 56, 21)} M71 71l15 15`,
    accent: 'M46 52h20 M46 60h12',
  },
  offline: {
    outline: 'M44 76a13 13 0 0 1-2-26a19 19 0 0 1 36 2a12 12 0 0 1-1 24Z',
    accent: 'M38 36l46 50',
  },
  error: {
    outline: 'M56 34a4.6 4.6 0 0 1 8 0l23 40a4.6 4.6 0 0 1-4 7H37a4.6 4.6 0 0 1-4-7Z',
    accent: `M60 49v15 ${buildCircle(60, 71.5, 1)}`,
  },
  tasks: {
    outline:
      'M51 36h-7a5 5 0 0 0-5 5v42a5 5 0 0 0 5 5h32a5 5 0 0 0 5-5V41a5 5 0 0 0-5-5h-7 M51 32h18v8H51Z M60 54h13 M60 66h13 M47 78h26',
    accent: 'M47 54l3 3l5-6 M47 66l3 3l5-6',
  },
  map: {
    outline: 'M31 43l19-6l20 6l19-6v40l-19 6l-20-6l-19 6Z M50 37v40 M70 43v40',
    accent: `M38 70l7-13l15 8l16-10 ${buildCircle(79, 53, 3)}`,
  },
  ranking: {
    outline: 'M31 84h58 M34 84V66h17 M51 84V56h18v28 M69 72h17v12',
    accent: 'M60 30l3 6.5l7 .8l-5.2 4.8l1.4 6.9l-6.2-3.5l-6.2 3.5l1.4-6.9l-5.2-4.8l7-.8Z',
  },
  document: {
    outline:
      'M67 32H44a5 5 0 0 0-5 5v46a5 5 0 0 0 5 5h32a5 5 0 0 0 5-5V46Z M67 32v14h14 M48 70h24 M48 78h15',
    accent: 'M48 62v-9l7-6l7 6v9Z',
  },
  team: {
    outline: `${buildCircle(39, 53, 6)} M28 76c0-9 8-13 15-10 ${buildCircle(81, 53, 6)} M92 76c0-9-8-13-15-10`,
    accent: `${buildCircle(60, 48, 8.5)} M44 80c0-22 32-22 32 0`,
  },
  queue: {
    outline:
      'M34 66v13a5 5 0 0 0 5 5h42a5 5 0 0 0 5-5V66H71l-3 7H52l-3-7Z M34 66l7-15h6 M86 66l-7-15h-6',
    accent: 'M60 62V34 M52 42l8-8l8 8',
  },
  update: {
    outline:
      'M48 30h24a6 6 0 0 1 6 6v48a6 6 0 0 1-6 6H48a6 6 0 0 1-6-6V36a6 6 0 0 1 6-6Z M56 36h8 M54 84h12',
    accent: 'M60 48v21 M52 61l8 8l8-8',
  },
  passkey: {
    outline: 'M58 60a13 13 0 1 1-26 0a13 13 0 1 1 26 0ZM58 60H88V71M77 60V68',
    accent: 'M49 60a4 4 0 1 1-8 0a4 4 0 1 1 8 0Z',
  },
  camera: {
    outline: `M37 45h10l4-7h18l4 7h10a5 5 0 0 1 5 5v26a5 5 0 0 1-5 5H37a5 5 0 0 1-5-5V50a5 5 0 0 1 5-5Z ${buildCircle(80, 53, 1)}`,
    accent: `${buildCircle(60, 62, 11)} M54 62a6 6 0 0 1 6-6`,
  },
  location: {
    outline:
      'M60 80C48 67 42 59 42 50a18 18 0 0 1 36 0c0 9-6 17-18 30Z M48 77c-18 4-10 11 12 11s30-7 12-11',
    accent: buildCircle(60, 50, 6.5),
  },
};
