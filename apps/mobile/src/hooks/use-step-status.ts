import type { StepStatus } from '@/lib/steps/step-reader'
import { useStore } from 'zustand'
import { phone } from '@/api/phone'

export function useStepStatus(): StepStatus {
  return useStore(phone.steps.status)
}
