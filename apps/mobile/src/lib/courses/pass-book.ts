import type { Hit, WalkedCourse } from '@health-points/rules/api/courses'
import type { Fix } from '@health-points/rules/checkpoints'
import type { Session } from '../session'
import type { Database } from '../storage/database'
import { fixSchema } from '@health-points/rules/checkpoints'
import { MAX_STOPS } from '@health-points/rules/courses'
import { z } from 'zod'
import { isRefusal } from '../http'
import { defineSetting } from '../storage/settings'

const passSchema = z.object({
  courseId: z.string(),
  stopId: z.number(),
  /** Forgotten once the service has accepted the pass. */
  unsentFix: fixSchema.nullable(),
})
type Pass = z.infer<typeof passSchema>

function hitOf({ stopId, unsentFix }: Pass): Hit[] {
  return unsentFix ? [{ stopId, ...unsentFix }] : []
}

interface PassBookOptions {
  database: Database
  session: Pick<Session, 'store'>
  postHits: (courseId: string, hits: Hit[]) => Promise<WalkedCourse[]>
  onChange: () => void
}

/** The checkpoints passed with this phone, in order. Written here first, they outlast a restart or a dead spot. */
export interface PassBook {
  read: () => Promise<Pass[]>
  /** A checkpoint that is in the book already is left as it is. */
  add: (courseId: string, stopIds: number[], fix: Fix) => Promise<void>
  /** Rejects, and keeps what is unsent, unless the service has given its answer. */
  send: () => Promise<void>
}

export function createPassBook({ database, session, postHits, onChange }: PassBookOptions): PassBook {
  const saved = defineSetting(database, 'account', 'checkpoint-passes', z.array(passSchema))
  const read = async (): Promise<Pass[]> => await saved.read() ?? []
  const signedIn = (): string | undefined => session.store.getState().account?.id

  async function change(owner: string | undefined, edit: (passes: Pass[]) => Pass[]): Promise<void> {
    await database.transaction(async (sql) => {
      // Sign-out wipes the book, and nothing of that account may be written after it.
      if (owner && owner === signedIn())
        await saved.write(edit(await saved.read(sql) ?? []), sql)
    })
    onChange()
  }

  async function acceptedStops(courseId: string, hits: Hit[]): Promise<number[]> {
    try {
      return (await postHits(courseId, hits)).find(({ id }) => id === courseId)?.progress?.checkpointsHit ?? []
    }
    catch (error) {
      if (isRefusal(error))
        return []
      throw error
    }
  }

  return {
    read,
    add: (courseId, stopIds, unsentFix) => change(signedIn(), (passes) => {
      const written = passes.filter(pass => pass.courseId === courseId).map(({ stopId }) => stopId)
      const fresh = stopIds.filter(stopId => !written.includes(stopId))
      return [...passes, ...fresh.map(stopId => ({ courseId, stopId, unsentFix }))]
    }),
    async send() {
      const owner = signedIn()
      const unsent = (await read()).filter(({ unsentFix }) => unsentFix)
      for (const courseId of new Set(unsent.map(pass => pass.courseId))) {
        const hits = unsent.filter(pass => pass.courseId === courseId).flatMap(hitOf).slice(0, MAX_STOPS)
        const accepted = await acceptedStops(courseId, hits)
        // A pass that the service turned down leaves the book, so its checkpoint shows as still to be visited.
        await change(owner, passes => passes.flatMap((pass) => {
          const wasSent = pass.courseId === courseId && hits.some(({ stopId }) => stopId === pass.stopId)
          if (!wasSent)
            return [pass]
          return accepted.includes(pass.stopId) ? [{ ...pass, unsentFix: null }] : []
        }))
      }
    },
  }
}
