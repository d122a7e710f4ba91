import ipaddr from 'ipaddr.js';

/**
 * Returns the unit that a per-address limit applies to: an IPv4 address, or the /64 network of an
 * IPv6 address, since one subscriber controls all of it. Unparsable addresses share one unit.
 */
export function getClientNetwork(address: string | undefined): string {
  if (address === undefined || !ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress instanceof ipaddr.IPv4) return parsedAddress.toString();
  return new ipaddr.IPv6([...parsedAddress.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
