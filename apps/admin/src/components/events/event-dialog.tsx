import type { ManagedEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import type { z } from 'zod'
import { eventBodySchema } from '@health-points/rules/api/events'
import { typedCapacity } from '@health-points/rules/events'
import { typedItemPoints } from '@health-points/rules/items'
import { useTranslation } from 'react-i18next'
import { fetchEvent, saveEvent } from '@/api/events'
import { useItemForm } from '@/hooks/use-item-form'
import { formatInstant } from '@/lib/format'
import { ColleaguesEdit } from '../ui/colleagues-edit'
import { DateTimeField, TextField } from '../ui/fields'
import { FormDialog } from '../ui/form-dialog'

const eventForm = eventBodySchema.extend({ capacity: typedCapacity, points: typedItemPoints })
type EventDraft = z.input<typeof eventForm>

function draftOf(event?: ManagedEvent): EventDraft {
  const { title = '', startsAt = '', place = '', capacity = '', points = '' } = event ?? {}
  return { title, startsAt, place, capacity: String(capacity), points: String(points) }
}

/** Edits the event, or adds one when none is given. */
export function EventDialog({ event, onClose }: { event?: ManagedEvent, onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { form, submit, missed } = useItemForm({
    schema: eventForm,
    item: event,
    draftOf,
    save: body => saveEvent(event?.id, body),
    fetchSaved: requestId => fetchEvent(event?.id ?? requestId),
  })
  const { control } = form
  const describe = (draft: EventDraft): Record<string, string> => ({
    [t('events.name')]: draft.title,
    [t('events.startsAt')]: draft.startsAt && formatInstant(draft.startsAt),
    [t('events.place')]: draft.place,
    [t('events.capacity')]: draft.capacity,
    [t('events.points')]: draft.points,
  })
  return (
    <FormDialog
      title={t(event ? 'events.edit' : 'events.add')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
      size="lg"
    >
      <TextField control={control} name="title" label={t('events.name')} data-autofocus />
      <DateTimeField control={control} name="startsAt" label={t('events.startsAt')} />
      <TextField control={control} name="place" label={t('events.place')} />
      <TextField control={control} name="capacity" label={t('events.capacity')} inputMode="numeric" />
      <TextField
        control={control}
        name="points"
        label={t('events.points')}
        description={t('events.pointsHelp')}
        inputMode="numeric"
      />
      {missed && <ColleaguesEdit missed={missed} describe={describe} />}
    </FormDialog>
  )
}
