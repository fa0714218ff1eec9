import type { VitalReading } from '@health-points/rules/vitals'
import type { Entry } from '@/lib/records/entry'
import { SYSTOLIC, TEMPERATURE, WEIGHT } from '@health-points/rules/measures'
import { formats } from '@/i18n/formats'
import { i18n } from '@/i18n/instance'
import { currentLanguage } from '@/i18n/language'

const t = i18n.getFixedT(null, 'entries', 'entry')

/** `65.0 kg`, or `128/82 mmHg, pulse 70`. */
export function describeVital(reading: VitalReading): string {
  if (reading.type === 'bp') {
    const pressure = `${reading.value1}/${reading.value2} ${SYSTOLIC.unit}`
    return reading.value3 ? t('withPulse', { pressure, pulse: reading.value3 }) : pressure
  }
  const { decimals, unit } = reading.type === 'weight' ? WEIGHT : TEMPERATURE
  return `${reading.value1.toFixed(decimals)} ${unit}`
}

/** Enough to type the entry again. */
export function describeEntry(entry: Entry): { heading: string, values: string } {
  const format = formats[currentLanguage()]
  if (entry.kind === 'steps')
    return { heading: `${format.day(entry.item.date)} ${t('steps')}`, values: t('stepCount', { steps: format.number(entry.item.steps) }) }
  if (entry.kind === 'vitals') {
    const values = describeVital(entry.item)
    return { heading: `${format.dayAndTime(entry.item.measuredAt)} ${t(entry.item.type)}`, values: entry.deleted ? t('deletion', { values }) : values }
  }
  const { date, slot, eaten, note } = entry.item
  const meal = t(eaten ? 'eaten' : 'notEaten')
  return { heading: `${format.day(date)} ${t(slot)}`, values: note ? t('withNote', { meal, note }) : meal }
}
