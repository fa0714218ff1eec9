import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

/** What the phone calls its health platform. */
export function usePlatformName(): string {
  return useTranslation('steps').t(`platformName.${Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'other'}`)
}
