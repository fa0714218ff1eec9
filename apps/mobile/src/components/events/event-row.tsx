import type { CityEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { EntryBadge } from './entry-badge'
import { useEventFacts } from './use-event-facts'

export function EventRow({ event }: { event: CityEvent }): ReactNode {
  const { t } = useTranslation('events')
  const { when, place, points, capacity } = useEventFacts(event)
  return (
    <ListRow title={event.title} detail={[when, place, `${t('facts.capacity')} ${capacity}`].join('\n')} onPress={() => router.push(`/events/${event.id}`)}>
      <Row wrap>
        <Text bold color="accent">{points}</Text>
        <EntryBadge event={event} />
      </Row>
    </ListRow>
  )
}
