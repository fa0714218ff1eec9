import type { CityEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { useEventFacts } from './use-event-facts'

function EntryBadge({ event: { entry, seatsTaken, capacity } }: { event: CityEvent }): ReactNode {
  const { t } = useTranslation('events')
  if (entry === 'attended')
    return <Badge tone="success" icon="checkmark-circle" label={t('attended')} />
  if (entry === 'registered')
    return <Badge tone="accent" icon="ticket" label={t('registered')} />
  return seatsTaken >= capacity && <Badge label={t('full')} />
}

export function EventRow({ event }: { event: CityEvent }): ReactNode {
  const { t } = useTranslation('events')
  const { when, place, points, capacity } = useEventFacts(event)
  const open = (): void => router.push(`/events/${event.id}`)
  if (event.cancellation) {
    return (
      <ListRow title={event.title} detail={[when, place].join('\n')} onPress={open}>
        <Badge tone="danger" icon="close-circle" label={t('calledOff.badge')} />
        <Text variant="note">{event.cancellation.reason || t('calledOff.noReason')}</Text>
      </ListRow>
    )
  }
  return (
    <ListRow title={event.title} detail={[when, place, `${t('facts.capacity')} ${capacity}`].join('\n')} onPress={open}>
      <Row wrap>
        <Text bold color="accent">{points}</Text>
        <EntryBadge event={event} />
      </Row>
    </ListRow>
  )
}
