import { daysBetween } from '@health-points/rules/days'
import { expect, it } from 'vitest'
import { Handset } from '../apps/mobile/test/lib/support/handset'
import { BOTH_SYSTEMS, stepSources, walk } from '../apps/mobile/test/lib/support/step-phone'
import { TestPhone } from '../apps/server/test/support/phone'
import { serviceForFile } from '../apps/server/test/support/service-for-file'

const city = serviceForFile()

it.each(BOTH_SYSTEMS)('after 20 days with the app closed on %s, all are graphed and the open ones earn', async (os) => {
  const resident = new TestPhone(city)
  const { platform, counters } = stepSources(os)
  const now = () => city.nowMs
  const handset = await new Handset({
    now,
    counters: database => counters(database, now),
    network: ({ method, path, body, token }) => city.call(method, path, { body, token }),
  }).launch()
  await handset.session.signIn((await resident.register()).body)
  await handset.phone.linkSteps()
  await handset.phone.flushQueue()

  const absence = { from: city.day(1), to: city.day(20) }
  const days = daysBetween(absence.from, absence.to)
  platform.samples = days.map(day => walk(day, 8100))
  city.goTo(21)
  await handset.launch()
  await handset.phone.flushQueue()

  const graphed = await handset.phone.records.stepDays(absence)
  expect(graphed).toMatchObject(days.map(date => ({ date, steps: 8100 })))
  const credited = await resident.ok('GET', `/steps?from=${absence.from}&to=${absence.to}`)
  expect(credited.days).toMatchObject(days.map(date => ({ date, points: date >= city.day(-7) ? 3 : 0 })))
  expect((await resident.ok('GET', '/points')).balance).toBe(21)
})
