import type { Payment } from '@health-points/rules/items'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/i18n/use-format'

/** Says what a checkup, event or survey paid, or that this phone had been paid for it, if either is so. */
export function usePaymentText(payment: Payment | undefined): string | undefined {
  const { t } = useTranslation('notices')
  const format = useFormat()
  if (payment?.awarded)
    return t('awarded', { count: payment.awarded, points: format.number(payment.awarded) })
  return payment?.paidOnPhone ? t('paidOnPhone') : undefined
}
