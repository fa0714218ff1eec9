import type { SaveStamp } from '@health-points/rules/items'
import type { DefaultValues, FieldValues, Path } from 'react-hook-form'
import type { z } from 'zod'
import type { SchemaForm } from './use-schema-form'
import { useState } from 'react'
import { Refusal } from '@/api/client'
import { notifyDone } from '@/lib/notify'
import { queryClient } from '@/lib/query-client'
import { useRequestId } from './use-request-id'
import { useSchemaForm } from './use-schema-form'

interface ItemFormOptions<Item, Typed, Parsed> {
  schema: z.ZodType<Parsed, Typed>
  /** Left out for a new one. */
  item?: Item
  /** An item as it stands in the form's boxes. */
  draftOf: (item?: Item) => NoInfer<Typed>
  save: (body: NoInfer<Parsed> & SaveStamp) => Promise<Item>
  /** A new item's id is the id of the request that added it. */
  fetchSaved: (requestId: string) => Promise<Item>
}

/** An edit that a colleague saved while this form was open. */
export interface MissedEdit<Typed> {
  before: Typed
  after: Typed
}

interface ItemForm<Typed extends FieldValues, Parsed> {
  form: SchemaForm<Typed, Parsed>
  submit: (values: Parsed) => Promise<void>
  missed?: MissedEdit<Typed>
}

function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other)
}

/**
 * The form of an event, a survey, a course or the notice. Saving it again never adds a second item.
 * If a colleague saved first, the save is refused once: untouched boxes take their values, and the rest stay.
 */
export function useItemForm<Item extends { version: number }, Typed extends FieldValues, Parsed>(
  { schema, item, draftOf, save, fetchSaved }: ItemFormOptions<Item, Typed, Parsed>,
): ItemForm<Typed, Parsed> {
  const form = useSchemaForm(schema, draftOf(item) as DefaultValues<Typed>)
  const requestId = useRequestId()
  // `item` follows the service whenever the page reloads it, which the boxes do not.
  const [base, setBase] = useState(item)
  const [missed, setMissed] = useState<MissedEdit<Typed>>()

  function catchUpWith(latest: Item): void {
    const [before, after] = [draftOf(base), draftOf(latest)]
    for (const name of Object.keys(after) as Path<Typed>[]) {
      if (isSame(form.getValues(name), before[name]))
        form.setValue(name, after[name])
    }
    setBase(latest)
    setMissed({ before, after })
  }

  async function submit(values: Parsed): Promise<void> {
    try {
      setBase(await save({ ...values, requestId, baseVersion: base?.version }))
      setMissed(undefined)
      notifyDone()
    }
    catch (error) {
      if (error instanceof Refusal && error.field === 'baseVersion')
        catchUpWith(await fetchSaved(requestId))
      throw error
    }
    finally {
      // A save whose reply was lost may have worked, and a refusal may mean that the item has changed.
      void queryClient.invalidateQueries()
    }
  }

  return { form, submit, missed }
}
