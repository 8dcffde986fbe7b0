import { compactDecrypt, CompactEncrypt, errors } from 'jose';
import type { Config } from '../../config';
import { deriveKey } from '../../secrets';

const KEY_PURPOSE = 'integration-secrets';

export function encryptSecret(config: Config, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(config, KEY_PURPOSE));
}

/** Returns `null` if there is no `encryptedSecret`, or if another `SECRET_KEY` encrypted it. */
export async function decryptSecret(config: Config, encryptedSecret: string | null): Promise<string | null> {
  if (encryptedSecret === null) return null;
  try {
    const { plaintext } = await compactDecrypt(encryptedSecret, deriveKey(config, KEY_PURPOSE));
    return new TextDecoder().decode(plaintext);
  } catch (error) {
    if (error instanceof errors.JWEDecryptionFailed) return null;
    throw error;
  }
}
