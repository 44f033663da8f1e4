import { describe, expect, it } from 'vitest';
import { grantsAccess } from './entitlement';

const HOUR_MS = 3_600_000;
const CHECKED_AT_MS = Date.parse('2027-03-27T12:00:00.000Z');

function createEntitlement({ expiresInHours, willRenew }: { expiresInHours: number; willRenew: boolean }) {
  return {
    active: true,
    willRenew,
    checkedAt: new Date(CHECKED_AT_MS).toISOString(),
    expiresAt: new Date(CHECKED_AT_MS + expiresInHours * HOUR_MS).toISOString(),
  };
}

describe('grantsAccess', () => {
  it.each([
    { willRenew: true, expiresInHours: 500, deadlineHours: 72 },
    { willRenew: true, expiresInHours: 10, deadlineHours: 72 },
    { willRenew: false, expiresInHours: 500, deadlineHours: 72 },
    { willRenew: false, expiresInHours: 10, deadlineHours: 10 },
  ])(
    'ends after exactly $deadlineHours h with willRenew $willRenew and expiry in $expiresInHours h',
    (row) => {
      const deadlineMs = CHECKED_AT_MS + row.deadlineHours * HOUR_MS;
      expect(grantsAccess(createEntitlement(row), deadlineMs - 1)).toBe(true);
      expect(grantsAccess(createEntitlement(row), deadlineMs)).toBe(false);
    },
  );

  const entitlement = createEntitlement({ expiresInHours: 500, willRenew: false });

  it('refuses an inactive entitlement', () => {
    expect(grantsAccess({ ...entitlement, active: false }, CHECKED_AT_MS)).toBe(false);
  });

  it('accepts an entitlement without an expiry time', () => {
    expect(grantsAccess({ ...entitlement, expiresAt: null }, CHECKED_AT_MS + 71 * HOUR_MS)).toBe(true);
  });

  it("accepts a device clock that is behind the server's", () => {
    expect(grantsAccess(entitlement, CHECKED_AT_MS - HOUR_MS)).toBe(true);
  });
});
