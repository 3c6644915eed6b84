import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import OptionCards from '../../src/components/ui/OptionCards.js';
import Row from '../../src/components/ui/Row.js';
import SegmentedControl from '../../src/components/ui/SegmentedControl.js';
import Stat from '../../src/components/ui/Stat.js';
import StatRow from '../../src/components/ui/StatRow.js';
import { TYPOGRAPHY, getMaxFontScale } from '../../src/theme/typography.js';
import { preventLineBreaks } from '../../src/utils/preventLineBreaks.js';
import { renderComponent } from './renderComponent.js';

function renderAtFontScale(fontScale, element) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderComponent(element);
}

function setLayoutWidth(element, width) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width } } });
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

  setLayoutWidth(screen.getByRole('group'), 80);

  const { fontSize } = StyleSheet.flatten(screen.getByText('123,456').props.style);
  expect(fontSize * fontScale).toBeCloseTo(17.3, 1);
});

test('only a segment whose label can wrap at a space gives up width', () => {
  const options = ['Today', 'This week'].map((label) => ({ label, value: label }));

  renderAtFontScale(2, <SegmentedControl options={options} />);

  expect(screen.getByRole('radio', { name: 'Today' })).not.toHaveStyle({ flexShrink: 1 });
  expect(screen.getByRole('radio', { name: 'This week' })).toHaveStyle({ flexShrink: 1 });
});

test.each([
  ['body', 30],
  ['input', 32],
  ['section', 32],
  ['title', 39.2],
])('%s text grows to at most %d points', (variant, expectedSize) => {
  expect(TYPOGRAPHY[variant].fontSize * getMaxFontScale(variant)).toBeCloseTo(expectedSize);
});

test('at font scale 2 a Chinese label of four characters gets the width for one line', () => {
  const items = ['今日获客', '步行公里', '团队排名'].map((label) => ({ label, value: 1 }));
  renderAtFontScale(2, <StatRow items={items} />);

  setLayoutWidth(screen.root, 280);

  expect(screen.getByRole('group', { name: /今日获客/ })).toHaveStyle({ minWidth: 104 });
});

test.each([
  ['eight Latin letters', 'Signings'],
  ['Latin letters, Chinese and word joiners', preventLineBreaks('A/B 占比')],
])('a label of %s keeps four columns on a small phone', (description, longestLabel) => {
  const labels = ['Leads', 'Visits', longestLabel, 'Score'];
  renderAtFontScale(1, <StatRow items={labels.map((label) => ({ label, value: 1 }))} />);

  setLayoutWidth(screen.root, 240);

  expect(screen.getByRole('group', { name: /Leads/ })).toHaveStyle({ flexBasis: 0 });
});

test('figures that would be unreadable in four columns form two', () => {
  const items = ['Leads', 'Visits', 'Signed', 'Score'].map((label) => ({
    label,
    value: 1_172_470,
  }));
  renderAtFontScale(1, <StatRow items={items} />);

  setLayoutWidth(screen.root, 310);

  expect(screen.getByRole('group', { name: /Score/ })).toHaveStyle({ flexBasis: '47%' });
});
