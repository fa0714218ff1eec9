import type { Entry } from '@/lib/records/entry'
import { VITALS } from '@health-points/rules/vitals'
import { formats } from '@/i18n/formats'
import { i18n } from '@/i18n/instance'
import { currentLanguage } from '@/i18n/language'
import { spellValues } from '@/lib/readings/summary'

const t = i18n.getFixedT(null, 'entries', 'entry')

/** Enough to type the entry again. */
export function describeEntry(entry: Entry): { heading: string, values: string } {
  const language = currentLanguage()
  const format = formats[language]
  if (entry.kind === 'vitals') {
    const heading = `${format.dayAndTime(entry.item.measuredAt)} ${VITALS[entry.item.type].name[language]}`
    const values = spellValues(entry.item, language)
    return { heading, values: entry.deleted ? t('deletion', { values }) : values }
  }
  const day = format.day(entry.item.date)
  if (entry.kind === 'steps')
    return { heading: `${day} ${t('steps')}`, values: t('stepCount', { steps: format.number(entry.item.steps) }) }
  const { slot, eaten, note } = entry.item
  if (typeof eaten !== 'boolean')
    return { heading: `${day} ${t('note')}`, values: note || t('noteErased') }
  const meal = t(eaten ? 'eaten' : 'notEaten')
  return { heading: `${day} ${t(slot)}`, values: note ? t('withNote', { meal, note }) : meal }
}
