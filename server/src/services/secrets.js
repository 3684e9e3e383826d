import {createHash, randomBytes} from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

/** Tokens and API keys have 256 random bits, so a fast, unsalted hash protects them. */
export const hashToken = token =>
  createHash('sha256').update(token).digest('hex');
