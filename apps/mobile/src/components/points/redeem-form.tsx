import type { ReactNode } from 'react'
import { DAY_MS } from '@health-points/rules/days'
import { LINK_CODE_LIFE_MS, REDEMPTION_UNIT, typedRedemptionPoints } from '@health-points/rules/redemptions'
import { router } from 'expo-router'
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
import { feelSuccess } from '@/lib/haptics'
import { isRefusal } from '@/lib/http'

interface RedeemFormProps {
  balance: number
  /** The amount of an earlier request whose reply never came. */
  leftUnanswered: string | null
}

export function RedeemForm({ balance, leftUnanswered }: RedeemFormProps): ReactNode {
  const { t } = useTranslation('points')
  const format = useFormat()
  const redeem = useRedeem()
  const lastSent = redeem.variables ?? Number(leftUnanswered)
  // Those points may already have left the balance, and asking for them again must still be possible.
  const available = Math.max(balance, isRefusal(redeem.error) ? 0 : lastSent)
  const form = useSchemaForm(z.object({ points: typedRedemptionPoints(available) }), { points: leftUnanswered ?? '' })
  const submit = form.handleSubmit(({ points }) => redeem.mutate(points, {
    onSuccess({ linkCode }) {
      feelSuccess()
      router.replace(`/points/code/${linkCode}`)
    },
  }))

  if (available < REDEMPTION_UNIT && redeem.isIdle)
    return <Notice title={t('redeem.tooFew', { unit: REDEMPTION_UNIT })} message={t('redeem.toGo', { missing: REDEMPTION_UNIT - balance })} />
  return (
    <>
      {leftUnanswered !== null && redeem.isIdle && <Notice tone="warning" message={t('redeem.unanswered', { amount: format.number(lastSent) })} />}
      <Card>
        <TextField
          control={form.control}
          name="points"
          keypad="whole"
          label={t('redeem.amount')}
          hint={t('redeem.hint', { unit: REDEMPTION_UNIT, most: format.number(available - available % REDEMPTION_UNIT) })}
          unit="pt"
        />
      </Card>
      {redeem.isError && <Notice tone="danger" message={failureText(redeem.error)} />}
      <Button label={t('redeem.submit')} busy={redeem.isPending} onPress={() => void submit()} />
      <Text variant="note" color="secondary">{t('redeem.explanation', { days: LINK_CODE_LIFE_MS / DAY_MS })}</Text>
    </>
  )
}
