// Names by which a supervisor can tell members apart.

import { formatPhone } from '../phone.js';

const PHONE_SUFFIX_LENGTH = 4;

function getPhoneSuffix({ phone }) {
  return phone.slice(-PHONE_SUFFIX_LENGTH);
}

function getLabel(member, namesakes) {
  if (namesakes.length === 1) return member.displayName;
  const suffix = getPhoneSuffix(member);
  const isSuffixUnique = namesakes.filter((other) => getPhoneSuffix(other) === suffix).length === 1;
  return `${member.displayName} (${isSuffixUnique ? suffix : formatPhone(member.phone)})`;
}

/** Gives each of `members` a `label`: the name, followed by phone digits when another has it too. */
export function addMemberLabels(members) {
  return members.map((member) => {
    const name = member.displayName.toLowerCase();
    const namesakes = members.filter(({ displayName }) => displayName.toLowerCase() === name);
    return { ...member, label: getLabel(member, namesakes) };
  });
}
