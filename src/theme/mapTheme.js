// Base map colors, and the Google Maps style that applies them.

function buildRule(featureType, elementType, styler) {
  return { featureType, elementType, stylers: [styler] };
}

function buildMapTheme(palette) {
  return {
    ...palette,
    customMapStyle: [
      buildRule('all', 'geometry', { color: palette.land }),
      buildRule('all', 'labels.text.fill', { color: palette.label }),
      buildRule('all', 'labels.text.stroke', { color: palette.road }),
      buildRule('landscape.man_made', 'geometry.stroke', { color: palette.building }),
      buildRule('poi', 'labels.icon', { visibility: 'off' }),
      buildRule('poi.park', 'geometry', { color: palette.park }),
      buildRule('road', 'geometry', { color: palette.road }),
      buildRule('road', 'labels.icon', { visibility: 'off' }),
      buildRule('water', 'geometry', { color: palette.water }),
    ],
  };
}

export const LIGHT_MAP_THEME = buildMapTheme({
  land: '#E8DFD0',
  road: '#FCFAF5',
  park: '#D8DFCC',
  water: '#C3D6DB',
  building: '#D3C8B5',
  label: '#5A5957',
  inactiveMember: '#A9A7A1',
});

export const DARK_MAP_THEME = buildMapTheme({
  land: '#0B0C11',
  road: '#1B1E27',
  park: '#2C362E',
  water: '#15262F',
  building: '#262A35',
  label: '#A8A5A2',
  inactiveMember: '#A9A7A1',
});
