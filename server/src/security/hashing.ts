import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For high-entropy values only. Use `computeHmac` for a value that could be enumerated. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** `purpose` separates the uses of the one server secret. */
export function computeHmac(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');
}

export function isEqualInConstantTime(left: string, right: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(left)), Buffer.from(hashToken(right)));
}
