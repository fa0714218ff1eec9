import type { ManagedCourse } from '@health-points/rules/api/courses'
import type { CourseKind } from '@health-points/rules/courses'
import type { SchemaForm } from '@/hooks/use-schema-form'
import { courseBodySchema, stopBodySchema } from '@health-points/rules/api/courses'
import { checkStops, toKilometres, typedDistance } from '@health-points/rules/courses'
import { typedItemPoints } from '@health-points/rules/items'
import { typedLatitude, typedLongitude } from '@health-points/rules/typed-coordinates'
import { z } from 'zod'
import { i18n } from '@/i18n/i18n'

export const typedPosition = z.object({ lat: typedLatitude, lng: typedLongitude })

export const courseFormSchema = z.object({
  ...courseBodySchema.shape,
  points: typedItemPoints,
  stops: z.array(stopBodySchema.extend({ ...typedPosition.shape, atM: typedDistance })),
}).superRefine(checkStops)

export type CourseValues = z.input<typeof courseFormSchema>
export type CourseForm = SchemaForm<CourseValues, z.output<typeof courseFormSchema>>

type StopValues = CourseValues['stops'][number]

export const BLANK_STOP: StopValues = { id: null, name: '', lat: '', lng: '', atM: '', caption: '', photoKey: null }

export function blankCourse(kind: CourseKind): CourseValues {
  return { kind, name: '', points: '', listed: true, stops: [{ ...BLANK_STOP, atM: '0' }, BLANK_STOP] }
}

export function valuesOf({ kind, name, points, listed, stops }: ManagedCourse): CourseValues {
  return {
    kind,
    name,
    points: String(points),
    listed,
    stops: stops.map(stop => ({
      ...stop,
      lat: String(stop.lat),
      lng: String(stop.lng),
      atM: String(toKilometres(stop.atM)),
    })),
  }
}

function describeStop({ name, lat, lng, atM, caption, photoKey }: StopValues): string {
  const photo = photoKey && i18n.t('courses.photoNumber', { number: photoKey.slice(0, 4) })
  return [`${name} (${lat}, ${lng}) ${atM} km`, caption, photo].filter(Boolean).join('\n')
}

export function describeValues({ name, points, listed, stops }: CourseValues): Record<string, string> {
  const numbered = stops.map((stop, index) => [i18n.t('courses.stop', { number: index + 1 }), describeStop(stop)])
  return {
    [i18n.t('courses.name')]: name,
    [i18n.t('courses.points')]: points,
    [i18n.t('courses.state')]: i18n.t(listed ? 'courses.listed' : 'courses.unlisted'),
    ...Object.fromEntries(numbered),
  }
}
