import type { Language } from '@health-points/rules/problems'
import type { Measurement } from '@health-points/rules/slips'
import type { VitalField } from '@health-points/rules/vitals'
import { VITALS } from '@health-points/rules/vitals'

interface Summary {
  /** `血圧` */
  name: string
  /** `128/82` */
  figure: string
  /** `mmHg` */
  unit: string
  /** `脈拍 70`, for each optional value that was given. */
  extras: string[]
}

const SEPARATORS = { ja: '・', en: ', ' }

export function summarise(reading: Measurement, language: Language): Summary {
  const { name, fields } = VITALS[reading.type]
  const spell = ({ key, decimals }: VitalField): string | undefined => reading[key]?.toFixed(decimals)
  const extraFields = fields.filter(field => field.optional && spell(field))
  return {
    name: name[language],
    figure: fields.filter(field => !field.optional).map(spell).join('/'),
    unit: fields[0]!.unitIn[language],
    extras: extraFields.map(field => `${field.name[language].toLowerCase()} ${spell(field)}`),
  }
}

/** `65.0 kg`, or `128/82 mmHg, pulse 70`. */
export function spellValues(reading: Measurement, language: Language): string {
  const { figure, unit, extras } = summarise(reading, language)
  return [`${figure} ${unit}`, ...extras].join(SEPARATORS[language])
}
