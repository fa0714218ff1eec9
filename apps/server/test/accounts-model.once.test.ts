import type { Reply } from './support/test-service'
import { randomUUID } from 'node:crypto'
import { and, eq, inArray, isNull } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { ledger } from '../src/features/ledger/tables'
import { residents } from '../src/features/residents/tables'
import { stepTotal, UNBALANCED, weighing } from './support/entries'
import { signedInOfficer } from './support/officer'
import { TestPhone } from './support/phone'
import { outcomeOf, surveyClosingIn } from './support/programmes'
import { serviceForFile } from './support/service-for-file'
import { OPERATOR_KEY } from './support/test-service'
import { spareCodeOf, transferCodeOf } from './support/transfer'

const city = serviceForFile()

const PHONES = 3
const ACTS = ['register', 'delete', 'reinstall', 'resume', 'transfer', 'spare', 'swap', 'restore'] as const

const turn = fc.record({
  act: fc.constantFrom(...ACTS, 'register', 'register', 'delete', 'resume'),
  on: fc.nat(PHONES - 1),
  from: fc.nat(PHONES - 1),
  reply: fc.constantFrom('arrives', 'arrives', 'is lost', 'is lost, and the call repeated'),
  survey: fc.nat(1),
  linkCode: fc.constantFrom('none', 'none', 'left open', 'claimed'),
  daysLater: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1, 1, 8),
})
type Turn = typeof turn extends fc.Arbitrary<infer Value> ? Value : never

/** A few phones, and which account each ought to hold. `phone.token` is what its app knows, which may be nothing. */
class Household {
  private readonly nickname = randomUUID().slice(0, 8)
  private readonly phones = Array.from({ length: PHONES }, () => new TestPhone(city))
  private readonly accountOn = new Map<TestPhone, string>()
  /** By account and day or survey, the phone from which it was first sent. */
  private readonly firstSentFrom = new Map<string, TestPhone>()
  /** By phone and what it was paid for, the account. It is gathered at each turn, since a purge unlinks the ledger. */
  private readonly paidTo = new Map<string, string | null>()

  constructor(private readonly surveys: Array<{ id: string, revision: number }>) {}

  async play(turn: Turn) {
    const phone = this.phones[turn.on]!
    await this.act(phone, turn)
    if (await this.isSignedIn(phone)) {
      await this.earn(phone, turn)
      await this.redeem(turn)
    }
    await this.expectNoPhonePaidTwice()
    if (turn.daysLater) {
      city.goTo(turn.daysLater)
      await city.runDueJobs()
      await this.expectNoPhonePaidTwice()
    }
  }

  private act(phone: TestPhone, turn: Turn) {
    const held = this.accountOn.get(phone)
    const profile = { nickname: this.nickname, birthYear: 1954, termsAccepted: true }
    switch (turn.act) {
      case 'register': return this.signIn(turn, '/register', profile, held ? 'phone_has_account' : 201)
      case 'resume': return this.signIn(turn, '/resume', {}, held ? 200 : 'no_account_on_phone')
      case 'reinstall': return phone.token = undefined
      case 'delete': return this.delete(phone, turn)
      default: return this.move(this.phones[turn.from]!, held, turn)
    }
  }

  /** An app whose token has ended learns so at its next call. */
  private async isSignedIn(phone: TestPhone) {
    const { status, body } = await phone.call('GET', '/me')
    if (status === 200)
      expect(body.id).toBe(this.accountOn.get(phone))
    return status === 200
  }

  private async post(turn: Turn, path: string, fields: object): Promise<Reply> {
    const phone = this.phones[turn.on]!
    const body = { requestId: randomUUID(), ...fields }
    const reply = await phone.call('POST', path, body)
    if (turn.reply === 'is lost, and the call repeated')
      expect((await phone.call('POST', path, body)).body).toEqual(reply.body)
    return reply
  }

  private async signIn(turn: Turn, path: string, fields: object, outcome: string | number) {
    const phone = this.phones[turn.on]!
    const reply = await this.post(turn, path, { device: phone.device, ...fields })
    expect(outcomeOf(reply)).toBe(outcome)
    if (reply.body.token)
      this.accountOn.set(phone, reply.body.user.id)
    if (reply.body.token && turn.reply !== 'is lost')
      phone.token = reply.body.token
  }

  private async move(from: TestPhone, held: string | undefined, turn: Turn) {
    if (turn.from === turn.on || !await this.isSignedIn(from))
      return
    const replaces = turn.act === 'swap' ? held : undefined
    const outcome = held === replaces ? 200 : 'phone_has_account'
    if (turn.act === 'restore') {
      await this.signIn(turn, '/move', { token: from.token }, outcome)
    }
    else {
      const code = await (turn.act === 'spare' ? spareCodeOf(from) : transferCodeOf(from))
      await this.signIn(turn, '/transfer-codes/claim', { code, replaces }, outcome)
    }
    if (outcome === 200)
      this.accountOn.delete(from)
  }

  private async delete(phone: TestPhone, turn: Turn) {
    if (!await this.isSignedIn(phone))
      return
    await phone.ok('DELETE', '/me')
    this.accountOn.delete(phone)
    if (turn.reply !== 'arrives')
      expect(outcomeOf(await phone.call('DELETE', '/me'))).toBe('account_deleted')
  }

  private async redeem(turn: Turn) {
    if (turn.linkCode === 'none')
      return
    const { linkCode } = (await this.post(turn, '/redemptions', { points: 100 })).body
    const order = { token: OPERATOR_KEY, body: { linkCode, requestId: linkCode } }
    if (linkCode && turn.linkCode === 'claimed')
      expect((await city.call('POST', '/operator/claims', order)).status).toBe(200)
  }

  /** Whichever account is on it, a phone offers the same walks, weighing and answers. */
  private async earn(phone: TestPhone, turn: Turn) {
    const { id, revision } = this.surveys[turn.survey]!
    await phone.sync({ steps: [-1, 0].map(offset => stepTotal(phone, offset, 12_000)), vitals: [weighing(phone, 0)] })
    await phone.ok('POST', `/surveys/${id}/answers`, { revision, answers: [[0], [], ''] })
    for (const what of [city.day(-1), city.day(), id]) {
      const key = `${this.accountOn.get(phone)} ${what}`
      this.firstSentFrom.set(key, this.firstSentFrom.get(key) ?? phone)
    }
  }

  private async expectNoPhonePaidTwice() {
    const accounts = [...this.firstSentFrom.keys()].map(key => key.split(' ')[0]!)
    const rows = await city.db.select().from(ledger).where(inArray(ledger.residentId, accounts))
    for (const { residentId, reason, refId, day } of rows.filter(row => row.reason !== 'transfer')) {
      const what = refId || day
      const payment = `${this.firstSentFrom.get(`${residentId} ${what}`)!.device.id} ${reason} ${what}`
      expect(this.paidTo.get(payment) ?? residentId, payment).toBe(residentId)
      this.paidTo.set(payment, residentId)
    }
  }

  async expectNoAccountStranded() {
    const isLive = and(eq(residents.nickname, this.nickname), isNull(residents.deletedAt))
    const live = await city.db.select().from(residents).where(isLive)
    const reached = await Promise.all(this.phones.map(async phone => (await phone.resume()).body.user?.id))
    expect(reached).toEqual(this.phones.map(phone => this.accountOn.get(phone)))
    expect(reached.filter(Boolean).sort()).toEqual(live.map(account => account.id).sort())
  }
}

it('strands no account, pays no phone twice and keeps the books', { timeout: 180_000 }, async () => {
  const officer = await signedInOfficer(city)
  for (const points of [150, 450])
    await officer.ok('POST', '/admin/surveys', { ...surveyClosingIn(city, 3000), points })
  const reader = new TestPhone(city)
  await reader.register()
  const { surveys } = await reader.ok('GET', '/surveys')

  await fc.assert(fc.asyncProperty(fc.array(turn, { minLength: 30, maxLength: 40 }), async (turns) => {
    const household = new Household(surveys)
    for (const next of turns)
      await household.play(next)
    await household.expectNoAccountStranded()
  }), { seed: 11, numRuns: 5, endOnFailure: true })

  expect((await city.db.execute(UNBALANCED)).rows).toEqual([])
  await officer.signIn()
  await officer.ok('POST', '/admin/figures/recount')
  const { months } = await officer.ok('GET', '/admin/figures')
  const books = await Promise.all(months.map((month: string) => officer.ok('GET', `/admin/figures?month=${month}`)))
  for (const { month, opening, earned, claimed, forfeited, closing } of books)
    expect(opening + earned - claimed - forfeited, month).toBe(closing)
  for (const figure of ['earned', 'claimed', 'returned', 'forfeited'])
    expect(books.some(month => month[figure] > 0), figure).toBe(true)
})
