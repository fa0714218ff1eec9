import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { wordedIn } from '@health-points/rules/problems'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useLanguage } from '@/i18n/language'

/** A form that a shared schema checks, with its messages in the resident's language. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  const resolver = zodResolver(schema, wordedIn(useLanguage()))
  return useForm<Typed, unknown, Parsed>({ defaultValues, resolver })
}
