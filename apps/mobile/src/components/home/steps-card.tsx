import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import { nextStepTarget, STEP_GOAL } from '@health-points/rules/steps'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Scenery } from '@/components/mascot/scenery'
import { Figure } from '@/components/records/figure'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useStepStatus } from '@/hooks/use-step-status'
import { useFormat } from '@/i18n/use-format'
import { space } from '@/theme/scales'
import { useIsLargeText } from '@/theme/text-scale'

interface StepsCardProps {
  today: Day
  steps: number | undefined
  /** False when the phone has no source of steps. */
  countsSteps: boolean
  /** False on a day that cannot earn, when no point may be promised. */
  earns: boolean
}

const styles = StyleSheet.create({
  body: { padding: space.lg },
  bar: { flexGrow: 1, flexBasis: '50%' },
})

function StepProgress({ steps, earns }: { steps: number, earns: boolean }): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'steps' })
  const format = useFormat()
  const next = nextStepTarget(steps)
  if (next === null)
    return earns && <Text bold color="success">{t('allEarned')}</Text>
  const reached = steps >= STEP_GOAL
  const tone = reached ? 'success' : 'accent'
  const target = format.number(next)
  return (
    <Column gap="sm">
      <Row wrap>
        <View style={styles.bar}>
          <ProgressBar label={t('progress', { target })} value={steps} max={next} tone={tone} />
        </View>
        <Text variant="note" color="secondary">{t('target', { target })}</Text>
      </Row>
      {earns && <Text bold>{t(reached ? 'toNextPoint' : 'toFirstPoint', { left: format.number(next - steps) })}</Text>}
    </Column>
  )
}

/** Nothing known is never shown as 0. */
function StepCount({ steps, countsSteps }: Pick<StepsCardProps, 'steps' | 'countsSteps'>): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'steps' })
  const format = useFormat()
  const awaited = useStepStatus().state === 'checking' ? 'checking' : 'noneYet'
  if (steps === undefined)
    return <Text variant="heading">{t(countsSteps ? awaited : 'notAvailable')}</Text>
  return <Figure variant="figureHero" value={format.number(steps)} unit={t('unit')} />
}

export function StepsCard({ today, steps, countsSteps, earns }: StepsCardProps): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'steps' })
  const reached = steps !== undefined && steps >= STEP_GOAL
  const badge = reached && <Badge tone="success" icon="checkmark-circle" label={t('goalReached')} />
  // At large text the badge follows the count, which then stays on the first screenful.
  const stacked = useIsLargeText()
  return (
    <Card flush role="region" aria-label={t('title')}>
      <Scenery flush day={today} cheering={reached} />
      <Column gap="xs" style={styles.body}>
        <Row wrap spread>
          <Text bold color="secondary">{t('title')}</Text>
          {!stacked && badge}
        </Row>
        <StepCount steps={steps} countsSteps={countsSteps} />
        {(countsSteps || steps !== undefined) && <StepProgress steps={steps ?? 0} earns={earns} />}
        {stacked && badge}
      </Column>
    </Card>
  )
}
