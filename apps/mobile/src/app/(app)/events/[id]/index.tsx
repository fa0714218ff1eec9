import type { ReactNode } from 'react'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EventDetails } from '@/components/events/event-details'
import { QueryView } from '@/components/ui/query-view'
import { Screen } from '@/components/ui/screen'
import { EmptyView } from '@/components/ui/states'
import { useEvents } from '@/hooks/queries/use-events'

export default function EventScreen(): ReactNode {
  const { t } = useTranslation('events')
  const { id } = useLocalSearchParams<{ id: string }>()
  const events = useEvents()
  const event = events.data?.find(listed => listed.id === id)
  return (
    <Screen back title={event?.title ?? t('title')} onRefresh={events.refetch}>
      <QueryView query={events}>
        {() => event
          ? <EventDetails event={event} />
          : (
              <EmptyView
                icon="calendar-outline"
                title={t('gone')}
                action={{ label: t('toList'), onPress: () => router.dismissTo('/events') }}
              />
            )}
      </QueryView>
    </Screen>
  )
}
