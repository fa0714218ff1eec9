import { z } from 'zod'

const openEnums = z.registry<{ open: true }>()
const readers = new WeakMap<z.ZodType, z.ZodType>()

/**
 * Marks an enum of a reply to which a later service may add values. The service and its OpenAPI document still have
 * only the listed ones; the phone reads any other as `unknown`, and the type makes each screen provide for that.
 */
export function orUnknown<Value extends string>(
  values: z.ZodType<Value, Value>,
): z.ZodType<Value | 'unknown', Value | 'unknown'> {
  const marked = values.clone()
  openEnums.add(marked, { open: true })
  return marked
}

function withFields(schema: z.ZodObject, change: (field: z.core.$ZodType) => z.ZodType): z.ZodType {
  const fields = Object.entries(schema.shape).map(([name, field]) => [name, change(field)])
  return z.object(Object.fromEntries(fields))
}

/** The same shape without its limits, which are for input. What may be missing is so when it cannot be read. */
function loosened(schema: z.core.$ZodType): z.ZodType {
  if (schema instanceof z.ZodObject)
    return withFields(schema, loosened)
  if (schema instanceof z.ZodArray)
    return z.array(loosened(schema.element))
  if (schema instanceof z.ZodUnion)
    return z.union(schema.options.map(loosened))
  if (schema instanceof z.ZodOptional)
    return loosened(schema.unwrap()).optional().catch(undefined)
  if (schema instanceof z.ZodNullable)
    return loosened(schema.unwrap()).nullable().catch(null)
  if (schema instanceof z.ZodString)
    return z.string()
  if (schema instanceof z.ZodNumber)
    return z.number()
  if (schema instanceof z.ZodEnum && openEnums.get(schema))
    return schema.catch('unknown')
  return schema as z.ZodType
}

/** Only a reply's own lists lose items. A list inside an item, such as a survey's questions, is of no use in part. */
function loosenedField(field: z.core.$ZodType): z.ZodType {
  if (field instanceof z.ZodOptional)
    return loosenedField(field.unwrap()).optional().catch(undefined)
  if (!(field instanceof z.ZodArray))
    return loosened(field)
  const itemOrNothing = loosened(field.element).catch(undefined)
  return z.array(itemOrNothing).transform(items => items.filter(item => item !== undefined))
}

/** The schema by which an installed app reads a reply, so that it outlasts the service's next release. */
export function tolerant<Reply>(reply: z.ZodType<Reply>): z.ZodType<Reply> {
  if (!readers.has(reply))
    readers.set(reply, reply instanceof z.ZodObject ? withFields(reply, loosenedField) : reply)
  return readers.get(reply) as z.ZodType<Reply>
}
