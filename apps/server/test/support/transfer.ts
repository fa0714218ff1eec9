import type { TestPhone } from './phone'

export async function transferCodeOf(phone: TestPhone): Promise<string> {
  return (await phone.ok('POST', '/transfer-codes')).code
}

export async function spareCodeOf(phone: TestPhone): Promise<string> {
  return (await phone.ok('POST', '/spare-codes')).code
}

export function claim(phone: TestPhone, code: string, fields: object = {}) {
  return phone.signIn('/transfer-codes/claim', { code, ...fields })
}
