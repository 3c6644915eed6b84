// A person's initials in a tinted circle.

import { containsChinese } from '../../utils/textWidth.js';
import IconCircle from './IconCircle.js';

/** Returns the last two characters of a Chinese `name`, or the first and last words' initials. */
export function getInitials(name) {
  if (containsChinese(name)) {
    return [...name].filter(containsChinese).slice(-2).join('');
  }
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

export default function Avatar({ name, tone = 'neutral', size }) {
  const initials = getInitials(name ?? '');

  return (
    <IconCircle
      text={initials}
      icon={initials ? null : 'person-outline'}
      tone={tone}
      color={tone === 'neutral' ? 'textPrimary' : null}
      size={size}
    />
  );
}
