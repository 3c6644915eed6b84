import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import OptionCards from '../../src/components/ui/OptionCards.js';
import Row from '../../src/components/ui/Row.js';
import Stat from '../../src/components/ui/Stat.js';
import { renderComponent } from './renderComponent.js';

function renderAtFontScale(fontScale, element) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderComponent(element);
}

test.each([
  [1, 2],
  [2, 4],
])('at font scale %d a row shows %d lines of its title', (fontScale, expectedLineCount) => {
  renderAtFontScale(fontScale, <Row title="Riverside office towers" />);

  expect(screen.getByText('Riverside office towers')).toHaveProp(
    'numberOfLines',
    expectedLineCount,
  );
});

test.each([
  [1, 'row'],
  [2, 'column'],
])('at font scale %d option cards form a %s', (fontScale, flexDirection) => {
  renderAtFontScale(fontScale, <OptionCards label="Intention" options={[]} />);

  expect(screen.getByLabelText('Intention')).toHaveStyle({ flexDirection });
});

test.each([1, 1.4])('at font scale %d a six-digit figure fits its column', (fontScale) => {
  renderAtFontScale(fontScale, <Stat label="Leads" value={123456} />);

  fireEvent(screen.getByRole('group'), 'layout', { nativeEvent: { layout: { width: 80 } } });

  const { fontSize } = StyleSheet.flatten(screen.getByText('123,456').props.style);
  expect(fontSize * fontScale).toBeCloseTo(17.3, 1);
});
