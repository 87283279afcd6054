import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Tokens, codes and links are stored as this, so that a copy of the database signs nobody in. */
export const digest = (secret) => hash('sha256', secret, 'base64url');
