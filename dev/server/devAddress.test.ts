import { expect, test } from 'vitest';
import { selectDevAddress } from './devAddress';

const INTERFACES = {
  lo: [{ address: '127.0.0.1' }],
  docker0: [{ address: '172.17.0.1' }],
  tun0: [{ address: '10.8.0.2' }],
  wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
};

test('listens on loopback without --lan', () => {
  expect(selectDevAddress([], INTERFACES)).toEqual({ listenHost: '127.0.0.1', publicHost: '127.0.0.1' });
});

test('--lan prefers a 192.168 address to those of a VPN and a container bridge', () => {
  expect(selectDevAddress(['--lan'], INTERFACES)).toEqual({
    listenHost: '0.0.0.0',
    publicHost: '192.168.1.20',
  });
});

test('--lan ADDRESS selects that address', () => {
  expect(selectDevAddress(['--lan', '10.8.0.2'], INTERFACES).publicHost).toBe('10.8.0.2');
});

test('--lan rejects an address of no interface', () => {
  expect(() => selectDevAddress(['--lan', '192.168.1.21'], INTERFACES)).toThrow(
    'must be one of 192.168.1.20, 10.8.0.2, 172.17.0.1',
  );
});

test('--lan rejects a computer without a private address', () => {
  expect(() => selectDevAddress(['--lan'], { eth0: [{ address: '203.0.113.5' }] })).toThrow('has none');
});

test('rejects an unknown flag', () => {
  expect(() => selectDevAddress(['--host'], INTERFACES)).toThrow('Usage');
});
