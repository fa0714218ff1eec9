import type { Buffer } from 'node:buffer'
import type { ScryptOptions } from 'node:crypto'
import { scrypt } from 'node:crypto'
import { promisify } from 'node:util'
import { groupCode, normaliseCode } from '@health-points/rules/codes'
import { isSameSecret, newCode, newToken } from '../../secrets'

/** 99 bits. */
const PASSWORD_LENGTH = 20
const HASH_BYTES = 32
/** Node's default work in 1 MB, not the 16 that each worker thread would keep. The strength is in the length. */
const COST: ScryptOptions = { N: 1024, p: 16 }

interface StoredPassword {
  passwordSalt: string
  passwordHash: string
}

const slowHash = promisify<string, string, number, ScryptOptions, Buffer>(scrypt)

async function hashPassword(typed: string, salt: string): Promise<string> {
  return (await slowHash(normaliseCode(typed), salt, HASH_BYTES, COST)).toString('base64url')
}

/** Always generated, so none is weak, used elsewhere or left in a shell's history. It is typed like any code. */
export async function newPassword(): Promise<{ password: string, stored: StoredPassword }> {
  const password = groupCode(newCode(PASSWORD_LENGTH))
  const passwordSalt = newToken()
  return { password, stored: { passwordSalt, passwordHash: await hashPassword(password, passwordSalt) } }
}

/** Takes as long when there is no such officer, so that the time taken gives no names away. */
export async function isRightPassword(typed: string, stored: StoredPassword | undefined): Promise<boolean> {
  return isSameSecret(await hashPassword(typed, stored?.passwordSalt ?? ''), stored?.passwordHash ?? '')
}
