import { addDays, DAY_MS, instantAt } from '@health-points/rules/days'
import { expect, it, vi } from 'vitest'
import { noReply, scriptedPhone, TODAY } from './support/scripted-phone'

function warningOn(offset: number) {
  return { at: { atMs: instantAt(addDays(TODAY, offset), '18:00') }, text: 'beforeExpiry' }
}

it('schedules a daily reminder at the chosen time, and remembers the choice', async () => {
  const { handset } = await scriptedPhone()
  await handset.phone.reminders.choose({ dailyTime: '07:30', beforeExpiry: false })
  await (await handset.launch()).phone.refreshNow()
  expect(handset.notifier.scheduled).toEqual([{ at: { everyDayAt: '07:30' }, text: 'daily' }])
})

it('warns before the first unsynced day stops earning, and puts that off only when a sync gets through', async () => {
  const { handset: { phone, notifier }, script } = await scriptedPhone()
  const accept = script.sync
  await phone.reminders.choose({ daily: false })
  const tries = [[0, accept, 6], [3, noReply, 6], [4, noReply, 7], [0, accept, 13]] as const
  for (const [daysLater, sync, expected] of tries) {
    Object.assign(script, { nowMs: script.nowMs + daysLater * DAY_MS, sync })
    await phone.refreshNow()
    expect(notifier.scheduled).toEqual([warningOn(expected)])
  }
})

it('schedules nothing while permission is denied, and everything once it is given', async () => {
  const { handset: { phone, notifier } } = await scriptedPhone()
  await phone.reminders.update()
  Object.assign(notifier, { permission: 'denied', calls: [] })
  await phone.refreshNow()
  await phone.reminders.choose({ daily: true })
  expect([notifier.calls, notifier.scheduled]).toEqual([['cancelAll', 'requestPermission'], []])
  notifier.permission = 'willGrant'
  await phone.reminders.choose({ daily: true })
  expect(notifier.scheduled).toHaveLength(2)
})

it('cancels them at sign-out', async () => {
  const { handset: { phone, notifier, session } } = await scriptedPhone()
  await phone.refreshNow()
  expect(notifier.scheduled).toHaveLength(2)
  await session.signOut('moved_to_new_phone')
  await vi.waitFor(() => expect(notifier.scheduled).toEqual([]))
})
