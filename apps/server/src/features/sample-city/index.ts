import type { Context } from '../../context'
import { ensureSampleCourses } from './courses'
import { ensureSampleProgrammes } from './programmes'

/** Returns the lines for `local` to print. */
export async function ensureSampleCity(context: Context): Promise<string[]> {
  return [...await ensureSampleProgrammes(context), ...await ensureSampleCourses(context)]
}
