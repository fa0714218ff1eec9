import type { RecordKind } from '@health-points/rules/ceilings'
import type { Day } from '@health-points/rules/days'
import type { Problem } from '@health-points/rules/problems'
import type { Db } from '../../db/database'
import type { SyncCall } from './held'
import type { RefusedItem } from './items'
import { isOldDay, RECORD_CEILINGS } from '@health-points/rules/ceilings'
import { dayOf } from '@health-points/rules/days'
import { prepared } from '../../db/database'

type Counts = Record<RecordKind, number>

/** Keeps one sync within the ceilings on a resident's records, and lists the items that found no room. */
export class Room {
  readonly refused: RefusedItem[] = []
  /** How many deletion markers there was room for when the sync began. */
  readonly markersLeft: number

  /** A sync that cannot meet a ceiling needs no counts. */
  constructor(
    private readonly nowMs: number,
    private readonly counts: Counts = { stepDays: 0, readings: 0, markers: 0, meals: 0 },
  ) {
    this.markersLeft = Math.max(RECORD_CEILINGS.markers.most - counts.markers, 0)
  }

  /** Counts one more of its kind if it fits, and refuses the item with that key if not. */
  admits(key: string, kind: RecordKind, day?: Day): boolean {
    const { most, problem } = RECORD_CEILINGS[kind]
    if (this.counts[kind] >= most && (!day || isOldDay(day, this.nowMs)))
      return this.refuse(key, problem)
    this.counts[kind]++
    return true
  }

  refuse(key: string, problem: Problem): false {
    this.refused.push({ key, problem })
    return false
  }
}

function touchesOldDay({ items: { steps, vitals, meals }, nowMs }: SyncCall): boolean {
  return [...steps, ...meals].some(item => isOldDay(item.date, nowMs))
    || vitals.some(vital => !vital.deleted && isOldDay(dayOf(Date.parse(vital.measuredAt)), nowMs))
}

export function mayMeetCeiling(call: SyncCall): boolean {
  return touchesOldDay(call) || call.items.vitals.some(vital => vital.deleted)
}

const { stepDays, readings, markers, meals } = RECORD_CEILINGS

// Counting records takes longer as the years go by, so it is done only for a sync that touches an old day ($2).
const selectCounts = prepared<Counts>('record-counts', `
  select
    (select count(*) from (
      select from step_days where $2 and resident_id = $1 limit ${stepDays.most}
    ) found) as "stepDays",
    (select count(*) from (
      select from meals where $2 and resident_id = $1 limit ${meals.most}
    ) found) as meals,
    (select count(*) from (
      select from vitals where $2 and resident_id = $1 and measured_at is not null limit ${readings.most}
    ) found) as readings,
    (select count(*) from (
      select from vitals where resident_id = $1 and measured_at is null limit ${markers.most}
    ) found) as markers`)

export async function measureRoom(tx: Db, residentId: string, call: SyncCall): Promise<Room> {
  const [counts] = mayMeetCeiling(call) ? await selectCounts(tx, residentId, touchesOldDay(call)) : []
  return new Room(call.nowMs, counts)
}
