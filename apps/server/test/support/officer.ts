import type { TestService } from './test-service'
import { addOfficer } from '../../src/features/officers/roster'
import { TestPhone } from './phone'

let officersMade = 0

/** A new officer, signed in from an address of their own. Paths start with /admin. */
export async function signedInOfficer(city: TestService, name = `officer-${++officersMade}`) {
  const password = (await addOfficer(city.db, name))!
  const caller = new TestPhone(city)
  /** A sign-in lasts 8 hours, so call this again after moving the clock further. */
  async function signIn(): Promise<string> {
    return caller.token = (await caller.ok('POST', '/admin/sign-in', { name, password })).token
  }
  await signIn()
  return { name, password, signIn, call: caller.call.bind(caller), ok: caller.ok.bind(caller) }
}
