import { isIPv6 } from 'node:net';

/** What a limit counts an address as. One IPv6 subscriber holds a whole /64, and can use any of it. */
export function networkOf(address: string): string {
  // With a dot, it is an IPv4 address as a dual-stack socket reports it.
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map(part => (part ? part.split(':') : []));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  const prefix = groups.slice(0, 4).map(group => parseInt(group, 16).toString(16));
  return `${prefix.join(':')}::/64`;
}
