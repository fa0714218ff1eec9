import type { Stop } from '@health-points/rules/api/courses'
import { useTranslation } from 'react-i18next'
import { lengthText } from '@/lib/courses/distance-text'

/** Words where a stop lies on its course. */
export function useStopDistance(): (stop: Stop) => string {
  const { t } = useTranslation('courses')
  return ({ atM }) => atM ? t('fromStart', { distance: lengthText(atM) }) : t('start')
}
