import type { CityEvent } from '@health-points/rules/api/events'
import { dayOf } from '@health-points/rules/days'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/i18n/use-format'

export const EVENT_FACTS = ['when', 'place', 'points', 'capacity'] as const

/** An event's facts in words, for the list and for its own screen. */
export function useEventFacts(event: CityEvent): Record<typeof EVENT_FACTS[number], string> {
  const { startsAt, place, points, capacity, seatsTaken } = event
  const { t } = useTranslation('events')
  const format = useFormat()
  return {
    when: `${format.fullDay(dayOf(Date.parse(startsAt)))} ${format.time(startsAt)}`,
    place,
    points: t('points', { count: points, points: format.number(points) }),
    capacity: t('seats', { capacity: format.number(capacity), left: format.number(capacity - seatsTaken) }),
  }
}
