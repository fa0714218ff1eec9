import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { wordedIn } from '@health-points/rules/problems'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { currentLanguage } from '@/i18n/i18n'

export type SchemaForm<Typed extends FieldValues, Parsed> = UseFormReturn<Typed, unknown, Parsed>

/** A form that a shared schema checks, with its messages in the officer's language. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): SchemaForm<Typed, Parsed> {
  return useForm<Typed, unknown, Parsed>({ defaultValues, resolver: zodResolver(schema, wordedIn(currentLanguage())) })
}
