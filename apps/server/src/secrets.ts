import { Buffer } from 'node:buffer'
import { hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto'
import { CODE_ALPHABET } from '@health-points/rules/codes'

export function newToken(): string {
  return randomBytes(32).toString('base64url')
}

/** A code for people to read and type. */
export function newCode(length: number, alphabet = CODE_ALPHABET): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('')
}

/** For random tokens and codes. A password needs a slow hash instead. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url')
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(given)), Buffer.from(hashSecret(expected)))
}
