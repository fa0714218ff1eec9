import type { CityEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { checkInOpensAt } from '@health-points/rules/events'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Fact } from '@/components/ui/fact'
import { Notice } from '@/components/ui/notice'
import { useChangeEntry } from '@/hooks/queries/use-events'
import { useFormat } from '@/i18n/use-format'
import { EVENT_FACTS, useEventFacts } from './use-event-facts'

function HeldSeat(
  { event, cancelling, onCancel }: { event: CityEvent, cancelling: boolean, onCancel: () => void },
): ReactNode {
  const { t } = useTranslation('events')
  const format = useFormat()
  const [asking, setAsking] = useState(false)
  const opens = format.dayAndTime(checkInOpensAt(Date.parse(event.startsAt)))
  const confirm = (): void => {
    setAsking(false)
    onCancel()
  }
  return (
    <>
      <Notice tone="success" title={t('registered')} message={t('checkInTimes', { opens })} />
      <Button
        icon="qr-code-outline"
        label={t('checkIn.open')}
        onPress={() => router.push(`/events/${event.id}/check-in`)}
      />
      <Button variant="plain" label={t('cancel.open')} busy={cancelling} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        open={asking}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}

function EntryActions({ event }: { event: CityEvent }): ReactNode {
  const { t } = useTranslation('events')
  const { mutate, isPending, error, variables: wanted } = useChangeEntry(event.id)
  // The list is fetched again after a failure, and may show that only the reply was lost.
  const workedAfterAll = (wanted === 'register') === (event.entry === 'registered')
  if (event.entry === 'attended')
    return <Notice tone="success" title={t('attended')} message={t('thanks')} />
  if (event.entry !== 'registered' && event.seatsTaken >= event.capacity)
    return <Notice tone="warning" title={t('full')} message={t('fullAdvice')} />
  return (
    <>
      {event.entry === 'registered'
        ? <HeldSeat event={event} cancelling={isPending} onCancel={() => mutate('cancel')} />
        : <Button label={t('register')} busy={isPending} onPress={() => mutate('register')} />}
      {error && !workedAfterAll && <Notice tone="danger" message={failureText(error)} />}
    </>
  )
}

export function EventDetails({ event }: { event: CityEvent }): ReactNode {
  const { t } = useTranslation('events')
  const facts = useEventFacts(event)
  const factCard = (names: readonly (keyof typeof facts)[]): ReactNode => (
    <Card>{names.map(name => <Fact key={name} label={t(`facts.${name}`)} value={facts[name]} />)}</Card>
  )
  if (event.cancellation) {
    const reason = event.cancellation.reason || t('calledOff.noReason')
    return (
      <>
        <Notice tone="danger" title={t('calledOff.title')} message={reason} />
        {factCard(['when', 'place'])}
      </>
    )
  }
  return (
    <>
      {factCard(EVENT_FACTS)}
      <EntryActions event={event} />
    </>
  )
}
