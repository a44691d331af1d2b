import {
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

export const createRandomToken = () => randomBytes(24).toString('base64url');

export const hashText = text =>
  createHash('sha256').update(text).digest('base64url');

const createSignature = ({ secret, purpose }, payload) =>
  createHmac('sha256', secret)
    .update(`${purpose}.${payload}`)
    .digest('base64url');

/**
 * Returns a URL-safe token that proves `subject` until `expiresAt`.
 * @param {{ secret: string, purpose: string }} signer
 * @param {{ subject: string, expiresAt: string }} claims `subject` has no dot.
 */
export const createSignedToken = (signer, { subject, expiresAt }) => {
  const payload = `${subject}.${Date.parse(expiresAt)}`;
  return `${payload}.${createSignature(signer, payload)}`;
};

/** Returns the token's subject, or null if it is forged or expired. */
export const readSignedToken = (signer, token) => {
  const [subject, expiresAtMs] = token.split('.');
  const payload = `${subject}.${expiresAtMs}`;
  const isAuthentic = timingSafeEqual(
    Buffer.from(hashText(token)),
    Buffer.from(hashText(`${payload}.${createSignature(signer, payload)}`)),
  );
  return isAuthentic && Number(expiresAtMs) > Date.now() ? subject : null;
};
