import type { AttendancePage, ManagedEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { cancellationReasonSchema } from '@health-points/rules/events'
import { Alert, Button, TextInput, Title } from '@mantine/core'
import { useDebouncedState, useDisclosure } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { Link, useNavigate } from 'react-router'
import { deleteEvent, markAttended } from '@/api/events'
import { useAttendance, useCancelEvent, useEvent } from '@/hooks/queries/events'
import { useIdParam } from '@/hooks/use-id-param'
import { formatInstant, formatNumber } from '@/lib/format'
import { notifyDone } from '@/lib/notify'
import { ConfirmButton } from '../ui/confirm-button'
import { Facts } from '../ui/facts'
import { Page } from '../ui/page'
import { PagedTable } from '../ui/paged-table'
import { QueryView } from '../ui/query-view'
import { ReasonDialog } from '../ui/reason-dialog'
import { EventDialog } from './event-dialog'

type Entry = AttendancePage['entries'][number]

const TYPING_PAUSE_MS = 300

function CancelButton({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation()
  const [asking, { open, close }] = useDisclosure()
  const cancel = useCancelEvent(event.id)
  return (
    <>
      <Button variant="outline" color="red" onClick={open}>{t('events.cancel.submit')}</Button>
      {asking && (
        <ReasonDialog
          title={t('events.cancel.title')}
          label={t('events.cancel.reason')}
          help={t('events.cancel.help', { seats: formatNumber(event.seatsTaken) })}
          submitLabel={t('events.cancel.submit')}
          schema={cancellationReasonSchema}
          onSubmit={cancel.mutateAsync}
          onClose={close}
        />
      )}
    </>
  )
}

function DeleteButton({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation()
  const navigate = useNavigate()
  return (
    <ConfirmButton
      variant="outline"
      color="red"
      label={t('common.remove')}
      title={t('events.removeTitle')}
      body={t('events.removeBody')}
      onConfirm={() => deleteEvent(event.id).then(() => navigate('/events'))}
    />
  )
}

function EventActions({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation()
  const [editing, { open, close }] = useDisclosure()
  return (
    <>
      {!event.cancellation && (
        <>
          <Button component={Link} to={`/events/${event.id}/sheet`}>{t('events.sheet.title')}</Button>
          <Button variant="default" onClick={open}>{t('common.edit')}</Button>
          {event.seatsTaken > 0 && <CancelButton event={event} />}
        </>
      )}
      {event.seatsTaken === 0 && <DeleteButton event={event} />}
      {editing && <EventDialog event={event} onClose={close} />}
    </>
  )
}

function MarkButton({ event, entry }: { event: ManagedEvent, entry: Entry }): ReactNode {
  const { t } = useTranslation()
  if (entry.status !== 'registered' || event.cancellation)
    return null

  async function mark(): Promise<void> {
    const { awarded, paidOnPhone } = await markAttended(event.id, entry.residentId)
    const unpaid = t(paidOnPhone ? 'events.mark.paidOnPhone' : 'events.mark.done')
    notifyDone(awarded ? t('events.mark.paid', { points: formatNumber(awarded) }) : unpaid)
  }

  return (
    <ConfirmButton
      variant="default"
      size="xs"
      label={t('events.mark.submit')}
      title={t('events.mark.title', { nickname: entry.nickname })}
      body={t('events.mark.body', { points: formatNumber(event.points) })}
      onConfirm={mark}
    />
  )
}

function Attendance({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation()
  const [search, setSearch] = useDebouncedState('', TYPING_PAUSE_MS)
  const attendance = useAttendance(event.id, search)
  return (
    <>
      <Title order={2} size="h3">{t('events.attendance')}</Title>
      <TextInput type="search" label={t('events.search')} w={320} onChange={({ target }) => setSearch(target.value)} />
      <PagedTable
        query={attendance}
        rowsOf={page => page.entries}
        rowKey={entry => entry.residentId}
        empty={t(search ? 'events.noMatch' : 'events.nobody')}
        columns={[
          { header: t('events.nickname'), cell: entry => entry.nickname },
          { header: t('events.memberNumber'), cell: entry => entry.memberNumber },
          { header: t('events.status'), cell: entry => t(`events.statuses.${entry.status}`) },
          { header: t('events.registeredAt'), cell: entry => formatInstant(entry.registeredAt) },
          { header: t('events.attendedAt'), cell: entry => entry.attendedAt && formatInstant(entry.attendedAt) },
          { header: t('common.actions'), cell: entry => <MarkButton event={event} entry={entry} /> },
        ]}
      />
    </>
  )
}

export function EventPage(): ReactNode {
  const { t } = useTranslation()
  const query = useEvent(useIdParam())
  const actions = query.data && <EventActions event={query.data} />
  return (
    <Page title={query.data?.title ?? t('events.title')} backTo="/events" actions={actions}>
      <QueryView query={query}>
        {event => (
          <>
            {event.cancellation && <Alert color="red" role="status">{t('events.cancel.done')}</Alert>}
            <Facts
              rows={[
                [t('events.cancel.reason'), event.cancellation?.reason || null],
                [t('events.startsAt'), formatInstant(event.startsAt)],
                [t('events.place'), event.place],
                [t('events.points'), formatNumber(event.points)],
                [t('events.capacity'), formatNumber(event.capacity)],
                [t('events.seatsTaken'), formatNumber(event.seatsTaken)],
                [t('events.attended'), formatNumber(event.attended)],
              ]}
            />
            <Attendance event={event} />
          </>
        )}
      </QueryView>
    </Page>
  )
}
