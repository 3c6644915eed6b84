import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import Banner from '../../src/components/ui/Banner.js';
import EmptyState from '../../src/components/ui/EmptyState.js';
import ErrorState from '../../src/components/ui/ErrorState.js';
import ErrorText from '../../src/components/ui/ErrorText.js';
import { renderComponent } from './renderComponent.js';

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe.each([
  ['an inline error', () => <ErrorText message="Not saved" />],
  ['a danger banner', () => <Banner tone="danger" title="Not saved" />],
  ['a full-screen error', () => <ErrorState title="Not saved" />],
])('%s', (description, Notice) => {
  test('is announced by VoiceOver', () => {
    renderComponent(<Notice />);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Not saved']]);
  });

  test('is a live region that keeps its native children for TalkBack', () => {
    renderComponent(<Notice />);

    expect(screen.root.props).toMatchObject({ 'aria-live': 'polite', collapsable: false });
  });
});

test.each([
  ['an info banner', () => <Banner title="Routes are recorded on shift" />],
  ['an empty section', () => <EmptyState isCompact illustration="tasks" title="No tasks" />],
])('%s is not announced', (description, Notice) => {
  renderComponent(<Notice />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
