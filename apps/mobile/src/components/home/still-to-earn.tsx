import type { ReactNode } from 'react'
import type { DayLog } from '@/lib/records/day-log'
import { MEAL_SLOTS } from '@health-points/rules/meals'
import { MAX_STEP_POINTS, STEP_GOAL, STEPS_PER_FURTHER_POINT } from '@health-points/rules/steps'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Figure } from '@/components/records/figure'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { useFormat } from '@/i18n/use-format'
import { clock } from '@/lib/clock'
import { pointsLeft } from '@/lib/home/day-points'

const STEPS_FOR_ALL_POINTS = STEP_GOAL + (MAX_STEP_POINTS - 1) * STEPS_PER_FURTHER_POINT

const WAYS = ['steps', 'vitals', 'meals'] as const

/** Records may have been left on a graph or on another day. */
function openTodaysLog(): void {
  router.navigate({ pathname: '/records', params: { showToday: clock.now() } })
}

export function StillToEarn({ log, countsSteps }: { log: DayLog, countsSteps: boolean }): ReactNode {
  const { t } = useTranslation(['home', 'records'])
  const format = useFormat()
  if (log.bar)
    return <Notice message={t(`records:earned.bars.${log.bar}`)} />
  if (!log.complete)
    return <Notice message={t('records:downloading')} />

  const left = pointsLeft(log.points)
  const open = WAYS.filter(way => left[way] > 0 && (way !== 'steps' || countsSteps))
  if (open.length === 0)
    return countsSteps && <Notice icon="checkmark-circle" message={t('left.nothing')} />

  const missingMeals = MEAL_SLOTS.filter(slot => !log.meals.eaten[slot]).map(slot => t(`left.${slot}`))
  const details = {
    steps: t('left.steps.detail', { steps: format.number(STEPS_FOR_ALL_POINTS) }),
    vitals: t('left.vitals.detail'),
    meals: t('left.meals.detail', { meals: missingMeals.join(t('left.separator')) }),
  }
  return (
    <Card flush role="region" aria-label={t('left.title')} title={t('left.title')}>
      {open.map((way, index) => (
        <ListRow
          key={way}
          divided={index > 0}
          title={t(`left.${way}.title`)}
          detail={details[way]}
          trailing={<Figure value={format.signed(left[way])} unit={t('points.unit')} />}
          onPress={way === 'steps' ? undefined : openTodaysLog}
        />
      ))}
    </Card>
  )
}
