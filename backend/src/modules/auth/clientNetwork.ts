import { isIPv6, SocketAddress } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

function listIpv6Groups(address: string): string[] {
  const [leadingGroups = [], trailingGroups = []] = address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const omittedCount = IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length;
  return [...leadingGroups, ...Array<string>(omittedCount).fill('0'), ...trailingGroups];
}

/**
 * Returns the key under which per-IP limits count `ip`: the IPv4 address, or the /64 network of an
 * IPv6 address, because one device can use any address in that network.
 */
export function getClientNetwork(ip = 'unknown'): string {
  if (!isIPv6(ip)) return ip;
  const { address } = new SocketAddress({ address: ip, family: 'ipv6' });
  const mappedIpv4Address = /^::ffff:(\d+\.\d+\.\d+\.\d+)$/.exec(address)?.[1];
  if (mappedIpv4Address) return mappedIpv4Address;
  return `${listIpv6Groups(address).slice(0, NETWORK_GROUP_COUNT).join(':')}::/64`;
}
