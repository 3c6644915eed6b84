// A person's initials in a tinted circle.

import { containsChinese } from '../../utils/textWidth.js';
import IconCircle from './IconCircle.js';

/**
 * Returns the given name of a Chinese `name`, at most two characters, or the first and last words'
 * initials.
 */
export function getInitials(name) {
  if (containsChinese(name)) {
    const characters = [...name].filter(containsChinese);
    return characters.slice(characters.length > 2 ? -2 : -1).join('');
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
