import type { Day } from '@health-points/rules/days'
import type { FieldWords } from './field'

export interface DayFieldProps extends FieldWords {
  /** Empty until a day is chosen. */
  value: Day
  onChange: (day: Day) => void
  min?: Day
  max?: Day
}
