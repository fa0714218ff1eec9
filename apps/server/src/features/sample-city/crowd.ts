import type { Day } from '@health-points/rules/days'
import type { Dice } from './dice'
import type { Person } from './person'
import { randomUUID } from 'node:crypto'
import { addDays, daysBetween, firstOfMonth, startOfDay, yearOf } from '@health-points/rules/days'
import { REDEMPTION_UNIT } from '@health-points/rules/redemptions'
import { STEP_GOAL } from '@health-points/rules/steps'
import { addRedemption, stepEntries, totalOf, walksAround } from './person'

// Every pair makes one nickname, which no one could take for a real person's name.
const MANNERS = ['てくてく', 'のんびり', 'すたすた', 'にこにこ', 'ぽかぽか', 'はやおき', 'よりみち', 'ゆうやけ', 'そよかぜ', 'わくわく', 'ひだまり', 'あおぞら']
const ANIMALS = 'うさぎ かめ たぬき きつね りす ねこ しば すずめ つばめ かえる くま しか ひつじ やぎ らっこ めだか とんぼ かもめ こあら ぱんだ'.split(' ')
const SEXES = ['female', 'male', 'female', 'male', null] as const

export interface SampleTeams {
  companyId: string
  groupIds: string[]
}

/** Residents who have walked since the start of last month. A few have link codes, for officers to try. */
export function makeCrowd(today: Day, { companyId, groupIds }: SampleTeams, roll: Dice): Person[] {
  const registeredOn = firstOfMonth(today, -1)
  const closedDays = daysBetween(registeredOn, addDays(today, -1))
  return MANNERS.flatMap(manner => ANIMALS.map((animal, index) => {
    const id = randomUUID()
    const earlier = walksAround(roll(2500, 11_000), closedDays, roll)
    // Today's total is short of the first point, so no day is left to close.
    const walks = [...earlier, { date: today, steps: roll(200, STEP_GOAL - 1) }]
    const person: Person = {
      resident: {
        id,
        nickname: manner + animal,
        birthYear: yearOf(today) - roll(25, 88),
        sex: SEXES[index % SEXES.length],
        companyId: roll(1, 6) === 1 ? companyId : null,
        registeredOn,
        createdAt: new Date(startOfDay(registeredOn)),
      },
      groupIds: groupIds.filter(() => roll(1, 10) === 1),
      walks,
      entries: stepEntries(id, walks),
      redemptions: [],
    }
    if (totalOf(person.entries) >= REDEMPTION_UNIT && roll(1, 8) === 1)
      addRedemption(person, addDays(today, -1), 'issued')
    return person
  }))
}
