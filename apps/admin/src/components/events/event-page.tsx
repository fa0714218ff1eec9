import type { ManagedEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { Button, Title } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { Link, useNavigate } from 'react-router'
import { deleteEvent } from '@/api/events'
import { useAttendance, useEvent } from '@/hooks/queries/events'
import { useIdParam } from '@/hooks/use-id-param'
import { formatInstant, formatNumber } from '@/lib/format'
import { ConfirmButton } from '../ui/confirm-button'
import { Facts } from '../ui/facts'
import { Page } from '../ui/page'
import { PagedTable } from '../ui/paged-table'
import { QueryView } from '../ui/query-view'
import { EventDialog } from './event-dialog'

function EventActions({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const [editing, { open, close }] = useDisclosure()
  return (
    <>
      <Button component={Link} to={`/events/${event.id}/sheet`}>{t('events.sheet.title')}</Button>
      <Button variant="default" onClick={open}>{t('common.edit')}</Button>
      {event.attended === 0 && (
        <ConfirmButton
          variant="outline"
          color="red"
          label={t('common.remove')}
          title={t('events.removeTitle')}
          body={t('events.removeBody', { seats: formatNumber(event.seatsTaken) })}
          onConfirm={() => deleteEvent(event.id).then(() => navigate('/events'))}
        />
      )}
      {editing && <EventDialog event={event} onClose={close} />}
    </>
  )
}

function Attendance({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation()
  const attendance = useAttendance(eventId)
  return (
    <>
      <Title order={2} size="h3">{t('events.attendance')}</Title>
      <PagedTable
        query={attendance}
        rowsOf={page => page.entries}
        rowKey={entry => entry.residentId}
        empty={t('events.nobody')}
        columns={[
          { header: t('events.nickname'), cell: entry => entry.nickname },
          { header: t('events.status'), cell: entry => t(`events.statuses.${entry.status}`) },
          { header: t('events.registeredAt'), cell: entry => formatInstant(entry.registeredAt) },
          { header: t('events.attendedAt'), cell: entry => entry.attendedAt && formatInstant(entry.attendedAt) },
        ]}
      />
    </>
  )
}

export function EventPage(): ReactNode {
  const { t } = useTranslation()
  const query = useEvent(useIdParam())
  return (
    <Page title={query.data?.title ?? t('events.title')} backTo="/events" actions={query.data && <EventActions event={query.data} />}>
      <QueryView query={query}>
        {event => (
          <>
            <Facts
              rows={[
                [t('events.startsAt'), formatInstant(event.startsAt)],
                [t('events.place'), event.place],
                [t('events.points'), formatNumber(event.points)],
                [t('events.capacity'), formatNumber(event.capacity)],
                [t('events.seatsTaken'), formatNumber(event.seatsTaken)],
                [t('events.attended'), formatNumber(event.attended)],
              ]}
            />
            <Attendance eventId={event.id} />
          </>
        )}
      </QueryView>
    </Page>
  )
}
