import { screen } from '@testing-library/react-native';

import AppText from '../../src/components/ui/AppText.js';
import { getInitials } from '../../src/components/ui/Avatar.js';
import Headline from '../../src/components/ui/Headline.js';
import HeroCard from '../../src/components/ui/HeroCard.js';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors.js';
import { renderComponent } from './renderComponent.js';

test('Latin text uses Geist', () => {
  renderComponent(<AppText variant="title">Li Na</AppText>);

  expect(screen.getByText('Li Na')).toHaveStyle({ fontFamily: 'Geist_700Bold' });
});

test('a Chinese name in the English interface uses the system font at the same weight', () => {
  renderComponent(<AppText variant="title">李娜</AppText>);

  expect(screen.getByText('李娜')).toHaveStyle({
    fontFamily: 'System',
    fontWeight: '700',
    letterSpacing: 0,
  });
});

test('a headline accents its tagged phrase', () => {
  renderComponent(<Headline text="Your <accent>leads</accent> today" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Your leads today');
  expect(screen.getByText('leads')).toHaveStyle({ color: LIGHT_COLORS.accentText });
});

test('a headline shows markup in accentText as text', () => {
  renderComponent(<Headline text="Hello, <accent></accent>!" accentText="<accent>Li" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Hello, <accent>Li!');
});

test('text in a hero card uses the dark theme', () => {
  renderComponent(
    <HeroCard>
      <AppText>On shift</AppText>
    </HeroCard>,
  );

  expect(screen.getByText('On shift')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

test.each([
  ['Li Na', 'LN'],
  [' mary  jane watson ', 'MW'],
  ['Zhou', 'Z'],
  ['王小明', '小明'],
  ['张伟', '伟'],
  ['李娜 Lina', '娜'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
