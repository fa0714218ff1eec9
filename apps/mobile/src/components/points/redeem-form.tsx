import type { Redemption } from '@health-points/rules/api/redemptions'
import type { ReactNode } from 'react'
import { DAY_MS } from '@health-points/rules/days'
import {
  LINK_CODE_LIFE_MS,
  mostRedeemable,
  REDEMPTION_UNIT,
  typedRedemptionPoints,
} from '@health-points/rules/redemptions'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useRedeem } from '@/hooks/queries/use-redemptions'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { useFormat } from '@/i18n/use-format'
import { isRefusal } from '@/lib/http'
import { useLocalAppName } from './transfer-words'

interface RedeemFormProps {
  balance: number
  /** The amount of an earlier request whose reply never came. */
  leftUnanswered: number | null
  onIssued: (code: Redemption) => void
}

export function RedeemForm({ balance, leftUnanswered, onIssued }: RedeemFormProps): ReactNode {
  const { t } = useTranslation('points', { keyPrefix: 'redeem' })
  const format = useFormat()
  const app = useLocalAppName()
  const redeem = useRedeem()
  const lastSent = redeem.variables ?? leftUnanswered ?? 0
  // Those points may already have left the balance, and asking for them again must still be possible.
  const available = Math.max(balance, isRefusal(redeem.error) ? 0 : lastSent)
  const schema = z.object({ points: typedRedemptionPoints(available) })
  const form = useSchemaForm(schema, { points: String(leftUnanswered ?? '') })
  const submit = form.handleSubmit(({ points }) => redeem.mutate(points, { onSuccess: code => onIssued(code) }))

  if (available < REDEMPTION_UNIT && redeem.isIdle) {
    const missing = REDEMPTION_UNIT - balance
    return <Notice title={t('tooFew', { unit: REDEMPTION_UNIT })} message={t('toGo', { missing })} />
  }
  const isInDoubt = redeem.isIdle ? leftUnanswered !== null : redeem.isError && !isRefusal(redeem.error)
  return (
    <>
      <Card>
        <TextField
          control={form.control}
          name="points"
          keypad="whole"
          label={t('amount')}
          hint={t('hint', { unit: REDEMPTION_UNIT, most: format.number(mostRedeemable(available)) })}
          unit="pt"
        />
      </Card>
      {redeem.isError && <Notice tone="danger" message={failureText(redeem.error)} />}
      {isInDoubt && <Notice tone="warning" message={t('unanswered', { amount: format.number(lastSent) })} />}
      <Button label={t('submit')} busy={redeem.isPending} onPress={() => void submit()} />
      <Text variant="note" color="secondary">{t('explanation', { app, days: LINK_CODE_LIFE_MS / DAY_MS })}</Text>
    </>
  )
}
