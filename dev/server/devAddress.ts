import type { NetworkInterfaceInfo } from 'node:os';
import { ConfigurationError } from '@glowstep/server/config/environment';
import { LOOPBACK_HOST } from './devSettings';

const ALL_INTERFACES_HOST = '0.0.0.0';

/** The private IPv4 ranges, in order of preference: VPNs and container bridges tend to use the later ones. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

interface DevAddress {
  listenHost: string;
  /** The host at which clients reach the server. */
  publicHost: string;
}

/** Selects loopback, unless `args` is `--lan` with an optional address of one of the `interfaces`. */
export function selectDevAddress(
  args: string[],
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): DevAddress {
  if (args.length === 0) return { listenHost: LOOPBACK_HOST, publicHost: LOOPBACK_HOST };
  if (args[0] !== '--lan' || args.length > 2)
    throw new ConfigurationError('Usage: npm run dev [-- --lan [ADDRESS]]');

  const addresses = Object.values(interfaces).flatMap((entries = []) =>
    entries.map(({ address }) => address),
  );
  const privateAddresses = PRIVATE_RANGES.flatMap((range) =>
    addresses.filter((address) => range.test(address)),
  );
  if (privateAddresses.length === 0)
    throw new ConfigurationError('--lan needs a private IPv4 address, and this computer has none.');

  const publicHost = args.at(1) ?? privateAddresses[0];
  if (!privateAddresses.includes(publicHost))
    throw new ConfigurationError(
      `--lan ADDRESS must be one of ${privateAddresses.join(', ')}; got ${publicHost}.`,
    );
  // Loopback stays open, because a browser allows the camera over HTTP only there.
  return { listenHost: ALL_INTERFACES_HOST, publicHost };
}
