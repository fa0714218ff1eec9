import type { Context } from '../../context'
import { addOfficer, renewPassword } from './roster'

const NAME = 'demo'

/** Gives the lines for `local` to print. Only a hash is kept, so each start makes a new password to show. */
export async function ensureFirstOfficer({ db }: Context): Promise<string[]> {
  const password = await renewPassword(db, NAME) ?? await addOfficer(db, NAME)
  return ['Console sign-in (the password is new at every start)', `  Officer:  ${NAME}`, `  Password: ${password}`, '']
}
