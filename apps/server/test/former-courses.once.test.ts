import type { Db } from '../src/db/database'
import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'
import { hashSecret, newToken } from '../src/secrets'
import { hitNear, progressOf, stopAt } from './support/courses'
import { upgradedServiceForFile } from './support/first-release'
import { signedInOfficer } from './support/officer'
import { TestPhone } from './support/phone'

// The first release took a route's stride from the resident's present height, and accepted stops however close.

function courseOf(kind: string, lengthM: number, apartM = lengthM) {
  const stops = [{ ...stopAt(0), id: 1 }, { ...stopAt(apartM), id: 2, atM: lengthM }]
  return { id: randomUUID(), kind, lengthM, stops }
}

const active = courseOf('virtual', 7000)
const paused = courseOf('virtual', 7000)
const finished = courseOf('virtual', 500)
const oneSpot = courseOf('real', 3000, 11)
const walker = { id: randomUUID(), token: newToken() }

async function fill(db: Db) {
  await db.execute(sql`
    insert into residents (id, nickname, birth_year, height_cm, registered_on, created_at, token_hash)
    values (${walker.id}, 'うめ', 1954, 148, '2027-01-01', '2027-01-01', ${hashSecret(walker.token)})`)
  await db.execute(sql`
    insert into step_days (resident_id, date, steps, read_at, synced_at, source)
    values (${walker.id}, '2027-02-01', 7000, '2027-02-01', '2027-02-01', 'platform')`)
  for (const { id, kind, lengthM, stops } of [active, paused, finished, oneSpot]) {
    await db.execute(sql`
      insert into courses (id, kind, name, length_m, points, listed, stops, last_stop_id, former_places, created_at)
      values (${id}, ${kind}, '道', ${lengthM}, 100, true,
        ${JSON.stringify(stops)}::text::jsonb, 2, '[]', '2027-01-01')`)
  }
  const mark = (steps: number) => ({ date: '2027-02-01', steps })
  const walks = [
    { course: finished, status: 'finished', from: mark(0), to: mark(1000), finishedAt: '2027-02-01' },
    { course: paused, status: 'paused', from: mark(1000), to: mark(2000) },
    { course: active, status: 'active', from: mark(2000), to: null },
  ]
  for (const { course, status, from, to, finishedAt = null } of walks) {
    await db.execute(sql`
      insert into course_progress (resident_id, course_id, status, legs, finished_at)
      values (${walker.id}, ${course.id}, ${status}, ${JSON.stringify([{ from, to }])}::text::jsonb, ${finishedAt})`)
  }
}

const city = upgradedServiceForFile(fill)
const phone = Object.assign(new TestPhone(city), walker)

it('keeps the distance and the stride of each route that was under way', async () => {
  expect(await progressOf(phone, paused)).toMatchObject({ status: 'paused', metersDone: 666 })
  expect(await progressOf(phone, active)).toMatchObject({ status: 'active', metersDone: 3330 })
  expect(await progressOf(phone, finished)).toMatchObject({ status: 'finished', checkpointsHit: [1, 2] })
  await phone.walk(0, 1000)
  expect((await progressOf(phone, active))?.metersDone).toBe(3996)
})

it('withholds a course that needs no walking, keeps it editable, and offers it once it is mended', async () => {
  const officer = await signedInOfficer(city)
  const path = `/admin/courses/${oneSpot.id}`
  const standStill = () => phone.ok(
    'POST',
    `/courses/${oneSpot.id}/hits`,
    { hits: oneSpot.stops.map(stop => hitNear(stop)) },
  )
  await standStill()
  expect([await progressOf(phone, oneSpot), await phone.balance()]).toEqual([undefined, 0])

  const renamed = await officer.ok('PUT', path, { ...await officer.ok('GET', path), name: '広場の道' })
  await officer.ok('PUT', path, { ...renamed, stops: courseOf('real', 3000).stops })
  expect(await progressOf(phone, oneSpot)).toBeNull()
  await standStill()
  expect(await progressOf(phone, oneSpot)).toMatchObject({ status: 'active', checkpointsHit: [1] })
})
