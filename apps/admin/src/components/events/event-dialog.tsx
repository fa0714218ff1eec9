import type { ManagedEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { eventBodySchema } from '@health-points/rules/api/events'
import { typedCapacity } from '@health-points/rules/events'
import { typedItemPoints } from '@health-points/rules/items'
import { useTranslation } from 'react-i18next'
import { useSaveEvent } from '@/hooks/queries/events'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { notifyDone } from '@/lib/notify'
import { DateTimeField, TextField } from '../ui/fields'
import { FormDialog } from '../ui/form-dialog'

const eventForm = eventBodySchema.extend({ capacity: typedCapacity, points: typedItemPoints })
const BLANK = { title: '', startsAt: '', place: '', capacity: '', points: '' }

/** Edits the event, or adds one when none is given. */
export function EventDialog({ event, onClose }: { event?: ManagedEvent, onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const save = useSaveEvent(event?.id)
  const form = useSchemaForm(eventForm, event ? { ...event, capacity: String(event.capacity), points: String(event.points) } : BLANK)
  const { control } = form
  return (
    <FormDialog title={t(event ? 'events.edit' : 'events.add')} form={form} onSubmit={values => save.mutateAsync(values).then(() => notifyDone())} onClose={onClose}>
      <TextField control={control} name="title" label={t('events.name')} data-autofocus />
      <DateTimeField control={control} name="startsAt" label={t('events.startsAt')} />
      <TextField control={control} name="place" label={t('events.place')} />
      <TextField control={control} name="capacity" label={t('events.capacity')} inputMode="numeric" />
      <TextField control={control} name="points" label={t('events.points')} description={t('events.pointsHelp')} inputMode="numeric" />
    </FormDialog>
  )
}
