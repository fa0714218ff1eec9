import { idSchema } from '@health-points/rules/text'
import { z } from 'zod'
import { NOT_FOUND, Refusal } from './refusal'

export const idParams = z.object({ id: idSchema })

/** The row that a route's id names, or a 404. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row)
    throw new Refusal(404, NOT_FOUND)
  return row
}
