import { createHash } from 'node:crypto';

/** SHA-256 in hexadecimal, for document ids that must not reveal an email address or a user id. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
