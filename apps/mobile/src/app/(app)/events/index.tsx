import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EventRow } from '@/components/events/event-row'
import { ListScreen } from '@/components/ui/list-screen'
import { EmptyView } from '@/components/ui/states'
import { useEvents } from '@/hooks/queries/use-events'

export default function EventsScreen(): ReactNode {
  const { t } = useTranslation('events')
  const events = useEvents()
  return (
    <ListScreen
      back
      title={t('title')}
      query={events}
      items={events.data ?? []}
      keyOf={event => event.id}
      renderItem={event => <EventRow event={event} />}
      empty={<EmptyView icon="calendar-outline" title={t('none')} message={t('noneAdvice')} />}
    />
  )
}
