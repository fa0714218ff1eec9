import type { Context } from '../../context'

/** Returns the lines for `local` to print. */
export async function ensureFirstOfficer(_context: Context): Promise<string[]> {
  return []
}
