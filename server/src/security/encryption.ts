import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

function deriveKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'encryption', 32));
}

/** Returns a JWE, whose header names its algorithm, so stored values outlive a change of algorithm. */
export function encryptText(secret: string, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

export async function decryptText(secret: string, encryptedText: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedText, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}
