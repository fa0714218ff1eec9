import type { Context } from '../../context'

/** Returns the lines for `local` to print. */
export async function ensureSampleCity(_context: Context): Promise<string[]> {
  return []
}
