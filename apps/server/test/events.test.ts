import type { TestPhone } from './support/phone'
import type { TestOfficer } from './support/programmes'
import { beforeEach, describe, expect, it } from 'vitest'
import { registeredPhone } from './support/phone'
import { actsOf, eventOn, freshJanuary, outcomeOf } from './support/programmes'
import { serviceForFile } from './support/service-for-file'

const city = serviceForFile()
let officer: TestOfficer
let phone: TestPhone

beforeEach(async () => {
  ({ officer, phone } = await freshJanuary(city))
})

const NOTHING = { listed: [], onHome: [] }

async function seenBy(who: TestPhone) {
  const [{ events }, { cancelledEvents }] = [await who.ok('GET', '/events'), await who.ok('GET', '/notices')]
  return { listed: events, onHome: cancelledEvents }
}

describe('events', () => {
  const create = (offset: number, fields?: object) => officer.ok('POST', '/admin/events', eventOn(city, offset, fields))
  const enter = async (who: TestPhone, id: string) => outcomeOf(await who.call('PUT', `/events/${id}/entry`))
  const checkIn = (id: string, proof: object) => phone.call('POST', `/events/${id}/check-in`, proof)

  it('closes registration at capacity; cancelling or deleting an account frees the seat', async () => {
    const { id } = await create(3, { capacity: 1 })
    const neighbour = await registeredPhone(city)
    expect([
      await enter(phone, id),
      await enter(phone, id),
      await enter(neighbour, id),
    ]).toEqual([200, 200, 'event_full'])
    await phone.ok('DELETE', `/events/${id}/entry`)
    expect(await phone.ok('DELETE', `/events/${id}/entry`)).toMatchObject({ entry: 'cancelled', seatsTaken: 0 })
    expect([await enter(neighbour, id), await enter(phone, id)]).toEqual([200, 'event_full'])
    await neighbour.ok('DELETE', '/me')
    expect(await enter(phone, id)).toBe(200)
    const { entries } = await officer.ok('GET', `/admin/events/${id}/entries`)
    expect(entries).toMatchObject([{ residentId: phone.id, status: 'registered' }])
  })

  it('checks in from 1 hour before the start to the end of the day, and pays once', async () => {
    const [first, second, third] = [await create(1), await create(1), await create(1)]
    const scan = ({ id, qrText }: typeof first) => checkIn(id, { by: 'qr', text: qrText })
    await Promise.all([enter(phone, first.id), enter(phone, third.id)])
    city.goTo(1, '08:59')
    expect(outcomeOf(await scan(first))).toBe('check_in_not_open')
    city.goTo(0, '09:00')
    expect(outcomeOf(await scan({ ...first, qrText: second.qrText }))).toBe('wrong_qr')
    expect((await scan(first)).body).toMatchObject({ awarded: 20, event: { entry: 'attended' } })
    expect((await scan(first)).body).toMatchObject({ awarded: 0, event: { entry: 'attended' } })
    expect(outcomeOf(await phone.call('DELETE', `/events/${first.id}/entry`))).toBe('already_attended')

    city.goTo(0, '23:59')
    expect(outcomeOf(await scan(second))).toBe('not_registered')
    await enter(phone, second.id)
    const asTyped = second.manualCode.toLowerCase().replace(/.{4}/, '$&ー')
    expect((await checkIn(second.id, { by: 'code', code: asTyped })).body.awarded).toBe(20)
    expect((await phone.ok('GET', '/events')).events).toHaveLength(3)

    city.goTo(1, '00:00')
    expect(outcomeOf(await scan(third))).toBe('event_over')
    expect(await enter(await registeredPhone(city), third.id)).toBe('event_over')
    expect((await phone.ok('GET', '/events')).events).toEqual([])
    expect(await phone.ok('GET', '/points')).toMatchObject({
      balance: 40,
      history: [{ reason: 'event', title: '歩こう会' }, { reason: 'event' }],
    })
  })

  it('never shows a resident the codes, and stops guessing at them', async () => {
    const { id, qrText, manualCode } = await create(0)
    const seen = [await phone.ok('PUT', `/events/${id}/entry`), await phone.ok('GET', '/events')]
    const guesses = []
    for (let guess = 0; guess < 10; guess++)
      guesses.push(outcomeOf(await checkIn(id, { by: 'code', code: '22222222' })))
    expect(new Set(guesses)).toEqual(new Set(['wrong_code']))
    const lockedOut = await checkIn(id, { by: 'code', code: manualCode })
    expect([lockedOut.status, lockedOut.body.error.message]).toEqual([429, expect.stringContaining('15分後')])
    city.goTo(0, '10:15')
    seen.push((await checkIn(id, { by: 'code', code: manualCode })).body)
    expect(seen.at(-1).awarded).toBe(20)
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${qrText.slice(-20)}|${manualCode}`))
  })

  it('can be edited without losing seats or its codes, and deleted until someone registers', async () => {
    const event = await create(0)
    const path = `/admin/events/${event.id}`
    await Promise.all([enter(phone, event.id), enter(await registeredPhone(city), event.id)])
    expect(outcomeOf(await officer.call('POST', '/admin/events', eventOn(city, -1)))).toBe('past_date')
    expect(outcomeOf(await officer.call('PUT', path, eventOn(city, 0, { capacity: 1 })))).toBe('below_seats_taken')
    const edited = await officer.ok('PUT', path, eventOn(city, 0, { capacity: 2, points: 30 }))
    expect(edited).toEqual({ ...event, capacity: 2, seatsTaken: 2, points: 30, version: 2 })
    expect((await checkIn(event.id, { by: 'qr', text: event.qrText })).body.awarded).toBe(30)
    expect(outcomeOf(await officer.call('DELETE', path))).toBe('has_attendance')

    const mistake = await create(1)
    await officer.ok('DELETE', `/admin/events/${mistake.id}`)
    expect(await enter(phone, mistake.id)).toBe('not_found')
    expect((await actsOf(officer)).at(-1)).toMatchObject({ kind: 'event-deleted', before: 20 })
  })

  it('pages in order through events that start together', async () => {
    await Promise.all(Array.from({ length: 52 }, (_, index) => create(index % 2)))
    const first = await phone.ok('GET', '/events')
    const second = await phone.ok('GET', `/events?cursor=${first.next}`)
    const keys = [...first.events, ...second.events].map(event => event.startsAt + event.id)
    expect([new Set(keys).size, second.next]).toEqual([52, null])
    expect(keys).toEqual(keys.toSorted())
    const latest = await officer.ok('GET', '/admin/events')
    const following = await officer.ok('GET', `/admin/events?cursor=${latest.next}`)
    const officersKeys = [...latest.events, ...following.events].map(event => event.startsAt + event.id)
    expect(officersKeys.slice(0, 52)).toEqual(keys.toReversed())
  })

  it('cannot move to another day once someone has checked in', async () => {
    const { id, qrText } = await create(0)
    const move = (startsAt: string) => officer.call('PUT', `/admin/events/${id}`, eventOn(city, 0, { startsAt }))
    await enter(phone, id)
    await checkIn(id, { by: 'qr', text: qrText })
    const nextWeek = await move(`${city.day(7)}T10:00:00+09:00`)
    expect(nextWeek.body.error).toMatchObject({ code: 'has_attendance', field: 'startsAt' })
    expect(outcomeOf(await move(`${city.day()}T23:30:00+09:00`))).toBe(200)
  })

  it('lets an officer mark a registrant as attended, also on a later day, paid and logged once', async () => {
    const { id } = await create(1)
    const mark = () => officer.call('POST', `/admin/events/${id}/attendance`, { residentId: phone.id })
    await enter(phone, id)
    expect(outcomeOf(await mark())).toBe('check_in_not_open')

    city.goTo(3)
    await officer.signIn()
    const stranger = { residentId: (await registeredPhone(city)).id }
    expect(outcomeOf(await officer.call('POST', `/admin/events/${id}/attendance`, stranger))).toBe('not_registered')
    expect([(await mark()).body, (await mark()).body]).toEqual([{ awarded: 20 }, { awarded: 0 }])
    expect(await phone.ok('GET', '/points')).toMatchObject({ balance: 20, history: [{ day: city.day() }] })
    const { entries: [{ status, memberNumber }] } = await officer.ok('GET', `/admin/events/${id}/entries`)
    expect([status, (await officer.ok('GET', `/admin/events/${id}`)).attended]).toEqual(['attended', 1])
    expect(await actsOf(officer)).toMatchObject([
      { kind: 'event-created' },
      { kind: 'attendance-marked', title: '歩こう会', memberNumber, before: 0, after: 20 },
    ])
  })

  it('once cancelled, tells its registrants why until its day ends, and nobody else', async () => {
    const { id, qrText } = await create(0)
    const [leaver, stranger] = [await registeredPhone(city), await registeredPhone(city)]
    await Promise.all([enter(phone, id), enter(leaver, id)])
    await leaver.ok('DELETE', `/events/${id}/entry`)
    const cancel = (reason: string) => officer.call('POST', `/admin/events/${id}/cancellation`, { reason })
    const tries = [await cancel(' '), await cancel('台風のため'), await cancel('台風のため'), await cancel('雨のため')]
    expect(tries.map(outcomeOf)).toEqual(['required', 200, 200, 'event_cancelled'])
    expect((await actsOf(officer)).slice(1)).toMatchObject([{ kind: 'event-cancelled', before: 20, reason: '台風のため' }])

    const told = [{ id, entry: 'cancelled', cancellation: { reason: '台風のため' } }]
    expect(await seenBy(phone)).toMatchObject({ listed: told, onHome: told })
    expect([await seenBy(leaver), await seenBy(stranger)]).toEqual([NOTHING, NOTHING])
    const refused = [
      await stranger.call('PUT', `/events/${id}/entry`),
      await checkIn(id, { by: 'qr', text: qrText }),
      await officer.call('POST', `/admin/events/${id}/attendance`, { residentId: phone.id }),
      await officer.call('PUT', `/admin/events/${id}`, eventOn(city, 7)),
    ]
    expect(new Set(refused.map(outcomeOf))).toEqual(new Set(['event_cancelled']))
    city.goTo(1, '00:00')
    expect(await seenBy(phone)).toEqual(NOTHING)
  })

  it('is cancelled, not deleted, while it has registrations', async () => {
    const { id } = await create(1)
    await enter(phone, id)
    await officer.ok('DELETE', `/admin/events/${id}`)
    await officer.ok('DELETE', `/admin/events/${id}`)
    expect((await seenBy(phone)).onHome).toMatchObject([{ id, cancellation: { reason: '' } }])
    expect(await actsOf(officer)).toMatchObject([{ kind: 'event-created' }, { kind: 'event-cancelled' }])
  })

  it('leaves an early attendee their points when it is cancelled half way', async () => {
    const { id, qrText } = await create(0)
    await enter(phone, id)
    await checkIn(id, { by: 'qr', text: qrText })
    await officer.ok('POST', `/admin/events/${id}/cancellation`, { reason: '雷のため' })
    expect(await seenBy(phone)).toMatchObject({ listed: [{ entry: 'attended' }], onHome: [] })
    expect(await phone.balance()).toBe(20)
  })
})

it('shows the city\'s notice through its last day, or until it is taken down', async () => {
  const shown = async () => (await phone.ok('GET', '/notices')).notice
  const notice = { text: '台風が近づいています。\n外出はお控えください。', endsOn: city.day(1) }
  expect([await shown(), (await officer.ok('GET', '/admin/notice')).version]).toEqual([null, 0])
  expect(outcomeOf(await officer.call('PUT', '/admin/notice', { ...notice, endsOn: city.day(-1) }))).toBe('past_date')
  expect(outcomeOf(await officer.call('PUT', '/admin/notice', { ...notice, text: 'あ'.repeat(201) }))).toBe('too_long')

  await officer.ok('PUT', '/admin/notice', notice)
  await officer.ok('PUT', '/admin/notice', { ...notice, text: '' })
  expect(await shown()).toBeNull()
  await officer.ok('PUT', '/admin/notice', notice)
  city.goTo(1, '23:59')
  expect(await shown()).toEqual(notice)
  city.goTo(1, '00:00')
  expect(await shown()).toBeNull()
})
