import type { ReactNode } from 'react'
import { CHECKUP_POINTS } from '@health-points/rules/checkups'
import { REVISION_DAYS } from '@health-points/rules/days'
import { MEAL_SLOTS, mealPoints } from '@health-points/rules/meals'
import { REDEMPTION_UNIT } from '@health-points/rules/redemptions'
import { MAX_STEP_POINTS, STEP_GOAL, STEPS_PER_FURTHER_POINT } from '@health-points/rules/steps'
import { VITAL_POINTS } from '@health-points/rules/vitals'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { useFormat } from '@/i18n/use-format'

const TOPICS = [
  ['steps', 'footsteps-outline'],
  ['vital', 'heart-outline'],
  ['meal', 'restaurant-outline'],
  ['checkup', 'medkit-outline'],
  ['items', 'flag-outline'],
  ['spending', 'storefront-outline'],
] as const

export default function EarningRoute(): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'earning' })
  const format = useFormat()
  const figures = {
    goal: format.number(STEP_GOAL),
    further: format.number(STEPS_PER_FURTHER_POINT),
    most: MAX_STEP_POINTS,
    days: REVISION_DAYS,
    vital: VITAL_POINTS,
    meal: mealPoints(MEAL_SLOTS),
    checkup: CHECKUP_POINTS,
    unit: REDEMPTION_UNIT,
  }
  return (
    <Screen back title={t('title')}>
      <Card flush>
        {TOPICS.map(([topic, icon], index) => (
          <ListRow
            key={topic}
            divided={index > 0}
            icon={icon}
            title={t(`${topic}.title`)}
            detail={t(`${topic}.detail`, figures)}
          />
        ))}
      </Card>
    </Screen>
  )
}
