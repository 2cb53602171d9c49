import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

const TOKEN_BYTES = 32;
const ENCRYPTION_KEY_BYTES = 32;

function deriveEncryptionKey(authSecret) {
  return new Uint8Array(hkdfSync('sha256', authSecret, '', 'encryption', ENCRYPTION_KEY_BYTES));
}

export function generateToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

/** For guessable values, which a plain hash would not hide from a reader of the database. */
export function hashWithSecret(value, authSecret) {
  return createHmac('sha256', authSecret).update(value).digest('base64url');
}

export function encryptText(text, authSecret) {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(authSecret));
}

export async function decryptText(ciphertext, authSecret) {
  const { plaintext } = await compactDecrypt(ciphertext, deriveEncryptionKey(authSecret));
  return Buffer.from(plaintext).toString();
}
