import type { Formats } from './formats'
import { formats } from './formats'
import { useLanguage } from './language'

export function useFormat(): Formats {
  return formats[useLanguage()]
}
