import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that needs the installation's secret. */
export function openVault(secret: Buffer) {
  const keyFor = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const digestKey = keyFor('digest');
  const sealKey = keyFor('seal');

  /** A keyed hash, which cannot be reversed by trying every phone number or code. */
  const digest = (purpose: string, value: string | Buffer) =>
    createHmac('sha256', digestKey)
      .update(`${purpose}\n`)
      .update(value)
      .digest()
      .toString('base64url', 0, 18);

  return {
    digest,

    matches(claimed: string, purpose: string, value: string): boolean {
      const given = Buffer.from(claimed);
      const right = Buffer.from(digest(purpose, value));
      return given.length === right.length && timingSafeEqual(given, right);
    },

    seal(text: string): string {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      const body = Buffer.concat([cipher.update(text), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64url');
    },

    unseal(sealed: string): string {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}

export type Vault = ReturnType<typeof openVault>;
