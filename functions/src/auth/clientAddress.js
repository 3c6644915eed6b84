import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address) {
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * Returns the address by which a request is rate-limited. Google's front end appends its peer to
 * X-Forwarded-For; every earlier entry, and so `rawRequest.ip`, is chosen by the caller.
 * An IPv6 subscriber controls a whole /64, which therefore counts as one address.
 */
export function getClientAddress(rawRequest) {
  const address = (rawRequest.headers['x-forwarded-for'] ?? '').split(',').at(-1).trim();
  const containsIpv4 = address.includes('.');
  return isIPv6(address) && !containsIpv4 ? getIpv6Prefix(address) : address;
}
