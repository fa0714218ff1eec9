import type { SaveStamp } from '@health-points/rules/items'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { problem } from '@health-points/rules/problems'
import { eq, sql } from 'drizzle-orm'
import { NOT_FOUND, Refusal } from '../../http/refusal'
import { logAct } from '../officer-log/log'

const FIRST_VERSION = 1

const EDITED_MEANWHILE = problem(
  'edited_meanwhile',
  'ほかの職員が先に変更を保存したため、保存しませんでした。変更を確かめてから、もう一度保存してください。',
  'This was not saved, because a colleague saved a change first. Look over their change, then save again.',
)

interface ItemRow {
  id: string
  version: number
  lastRequestId: string | null
}

export interface Saving {
  tx: Db
  nowMs: number
}

/** How an officer's form becomes a row of one table. Either function may refuse. */
export interface ItemKind<Row extends ItemRow, Body> {
  table: PgTable & { id: PgColumn, $inferSelect: Row }
  created: (body: Omit<Body, keyof SaveStamp>, saving: Saving) => Promise<Partial<Row>>
  edited: (body: Omit<Body, keyof SaveStamp>, saved: Row, saving: Saving) => Promise<Partial<Row>>
  /** For the officers' log, if the item pays. */
  priceOf?: (row: Row) => { kind: 'event' | 'survey' | 'course', title: string, points: number }
}

interface Save<Body> {
  body: Body
  /** Who saves. The sample city has nobody. */
  officer?: { name: string }
  /** The item to edit. Without it, one is added. */
  id?: string
  /** Adds the item if there is none with that id. */
  mayBeNew?: boolean
}

/** A form whose own last save was the latest has missed nothing, even if it never heard the reply. */
function hasMissedAnEdit({ requestId, baseVersion }: SaveStamp, saved: ItemRow): boolean {
  return baseVersion !== undefined && baseVersion !== saved.version && requestId !== saved.lastRequestId
}

/**
 * Adds or edits an event, a survey, a course or the notice.
 * A new item takes its request's id as its own, so a second try at adding it finds the first and edits that.
 */
export function saveItem<Row extends ItemRow, Body extends SaveStamp>(
  { db, now }: Pick<Context, 'db' | 'now'>,
  kind: ItemKind<Row, Body>,
  { body, officer, id: editedId, mayBeNew = !editedId }: Save<NoInfer<Body>>,
): Promise<Row> {
  const { requestId, baseVersion = editedId ? undefined : FIRST_VERSION, ...content } = body
  const id = editedId ?? requestId ?? randomUUID()
  const lastRequestId = requestId ?? null
  const table: PgTable = kind.table
  const thisItem = eq(kind.table.id, id)

  async function lock(tx: Db): Promise<Row | undefined> {
    const [row] = await tx.select().from(table).where(thisItem).for('no key update') as Row[]
    return row
  }

  async function add(saving: Saving): Promise<Row> {
    if (!mayBeNew)
      throw new Refusal(404, NOT_FOUND)
    const columns = await kind.created(content, saving)
    await saving.tx.insert(table).values({ ...columns, id, lastRequestId })
    return (await lock(saving.tx))!
  }

  async function edit(saved: Row, saving: Saving): Promise<Row> {
    if (hasMissedAnEdit({ requestId, baseVersion }, saved))
      throw new Refusal(422, EDITED_MEANWHILE, 'baseVersion')
    const columns = await kind.edited(content, saved, saving)
    if (isDeepStrictEqual({ ...saved, ...columns }, saved))
      return saved
    const changes = { ...columns, lastRequestId, version: saved.version + 1 }
    await saving.tx.update(table).set(changes).where(thisItem)
    return { ...saved, ...changes }
  }

  async function logPrice(before: Row | undefined, after: Row, { tx, nowMs }: Saving): Promise<void> {
    const [was, is] = [before, after].map(row => row && kind.priceOf?.(row))
    if (!officer || !is || is.points === was?.points)
      return
    const act = { kind: `${is.kind}-${was ? 'repriced' : 'created'}`, title: is.title } as const
    await logAct(tx, { officer: officer.name, nowMs }, { ...act, before: was?.points, after: is.points })
  }

  return db.transaction(async (tx) => {
    // Two tries at adding one item have no row to queue at.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`)
    const saved = await lock(tx)
    const saving = { tx, nowMs: now() }
    const item = saved ? await edit(saved, saving) : await add(saving)
    await logPrice(saved, item, saving)
    return item
  })
}
