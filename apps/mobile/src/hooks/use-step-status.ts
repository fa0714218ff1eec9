import type { StepStatus } from '@/lib/steps/step-reader'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useStore } from 'zustand'
import { phone } from '@/api/phone'

export function useStepStatus(): StepStatus {
  return useStore(phone.steps.status)
}

/** What the phone calls its health platform. */
export function usePlatformName(): string {
  const { t } = useTranslation('steps', { keyPrefix: 'platformName' })
  return t(Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'other')
}
