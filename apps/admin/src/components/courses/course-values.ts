import type { ManagedCourse } from '@health-points/rules/api/courses'
import type { CourseKind } from '@health-points/rules/courses'
import type { SchemaForm } from '@/hooks/use-schema-form'
import { courseBodySchema, stopBodySchema } from '@health-points/rules/api/courses'
import { checkStops, MIN_STOPS, toKilometres, typedDistance } from '@health-points/rules/courses'
import { typedItemPoints } from '@health-points/rules/items'
import { typedLatitude, typedLongitude } from '@health-points/rules/typed-coordinates'
import { z } from 'zod'

export const typedPosition = z.object({ lat: typedLatitude, lng: typedLongitude })

export const courseFormSchema = z.object({
  ...courseBodySchema.shape,
  points: typedItemPoints,
  stops: z.array(stopBodySchema.extend({ ...typedPosition.shape, atM: typedDistance })),
}).superRefine(checkStops)

export type CourseValues = z.input<typeof courseFormSchema>
export type CourseForm = SchemaForm<CourseValues, z.output<typeof courseFormSchema>>

export const BLANK_STOP: CourseValues['stops'][number] = { id: null, name: '', lat: '', lng: '', atM: '', caption: '', photoKey: null }

export function blankCourse(kind: CourseKind): CourseValues {
  return { kind, name: '', points: '', listed: true, stops: Array.from({ length: MIN_STOPS }, (_, index) => ({ ...BLANK_STOP, atM: index ? '' : '0' })) }
}

export function valuesOf({ kind, name, points, listed, stops }: ManagedCourse): CourseValues {
  return {
    kind,
    name,
    points: String(points),
    listed,
    stops: stops.map(stop => ({ ...stop, lat: String(stop.lat), lng: String(stop.lng), atM: String(toKilometres(stop.atM)) })),
  }
}
