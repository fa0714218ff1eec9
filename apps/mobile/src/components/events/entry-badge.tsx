import type { CityEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'

export function EntryBadge({ event: { entry, seatsTaken, capacity } }: { event: CityEvent }): ReactNode {
  const { t } = useTranslation('events')
  if (entry === 'attended')
    return <Badge tone="success" icon="checkmark-circle" label={t('attended')} />
  if (entry === 'registered')
    return <Badge tone="accent" icon="ticket" label={t('registered')} />
  return seatsTaken >= capacity && <Badge label={t('full')} />
}
