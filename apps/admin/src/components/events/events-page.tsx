import type { ManagedEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { Anchor, Button, Text } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'
import { useEvents } from '@/hooks/queries/events'
import { formatInstant, formatNumber } from '@/lib/format'
import { Page } from '../ui/page'
import { PagedTable } from '../ui/paged-table'
import { EventDialog } from './event-dialog'

function EventLink({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Anchor component={Link} to={`/events/${event.id}`}>{event.title}</Anchor>
      {event.cancellation && <Text size="sm" fw={700} c="red.9">{t('events.cancel.mark')}</Text>}
    </>
  )
}

export function EventsPage(): ReactNode {
  const { t } = useTranslation()
  const events = useEvents()
  const [adding, { open, close }] = useDisclosure()
  return (
    <Page title={t('events.title')} actions={<Button onClick={open}>{t('events.add')}</Button>}>
      <PagedTable
        query={events}
        rowsOf={page => page.events}
        rowKey={event => event.id}
        empty={t('events.none')}
        columns={[
          { header: t('events.name'), cell: event => <EventLink event={event} /> },
          { header: t('events.startsAt'), cell: event => formatInstant(event.startsAt) },
          { header: t('events.place'), cell: event => event.place },
          { header: t('events.points'), cell: event => formatNumber(event.points), numeric: true },
          { header: t('events.capacity'), cell: event => formatNumber(event.capacity), numeric: true },
          { header: t('events.seatsTaken'), cell: event => formatNumber(event.seatsTaken), numeric: true },
          { header: t('events.attended'), cell: event => formatNumber(event.attended), numeric: true },
        ]}
      />
      {adding && <EventDialog onClose={close} />}
    </Page>
  )
}
