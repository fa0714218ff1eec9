import type { Context } from '../../context'

/** Runs at every start of `local`, and returns lines to print. */
export async function ensureSampleCourses(_context: Context): Promise<string[]> {
  return []
}
