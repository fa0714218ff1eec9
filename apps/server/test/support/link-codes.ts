import type { TestPhone } from './phone'
import type { TestService } from './test-service'
import { randomUUID } from 'node:crypto'
import { registeredPhone } from './phone'
import { OPERATOR_KEY } from './test-service'

export async function phoneWith(city: TestService, points: number, fields: object = {}) {
  const phone = await registeredPhone(city, fields)
  await phone.grant(points)
  return phone
}

export function redeem(phone: TestPhone, points: number, requestId = randomUUID()) {
  return phone.call('POST', '/redemptions', { requestId, points })
}

export async function linkCodeFor(phone: TestPhone, points: number): Promise<string> {
  return (await phone.ok('POST', '/redemptions', { requestId: randomUUID(), points })).linkCode
}

/** As the operator of the local point app. */
export function claim(city: TestService, linkCode: string, requestId: string = randomUUID(), token = OPERATOR_KEY) {
  return city.call('POST', '/operator/claims', { token, body: { linkCode, requestId } })
}
