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

const WITHOUT_SOURCE = ['notLinked', 'needsInstall', 'noSensor']

const styles = StyleSheet.create({
  body: { padding: space.lg },
  bar: { flexGrow: 1, flexBasis: '50%' },
})

function StepProgress({ steps }: { steps: number }): ReactNode {
  const { t } = useTranslation('home')
  const format = useFormat()
  const target = nextStepTarget(steps)
  const reached = steps >= STEP_GOAL
  if (target === null)
    return <Text bold color="success">{t('steps.allEarned')}</Text>
  return (
    <Column gap="sm">
      <Row wrap>
        <View style={styles.bar}>
          <ProgressBar label={t('steps.progress', { target: format.number(target) })} value={steps} max={target} tone={reached ? 'success' : 'accent'} />
        </View>
        <Text variant="note" color="secondary">{t('steps.target', { target: format.number(target) })}</Text>
      </Row>
      <Text bold>{t(reached ? 'steps.toNextPoint' : 'steps.toFirstPoint', { left: format.number(target - steps) })}</Text>
    </Column>
  )
}

/** Nothing known is never shown as 0. */
function NoSteps(): ReactNode {
  const { t } = useTranslation('home')
  const { state } = useStepStatus()
  if (WITHOUT_SOURCE.includes(state))
    return <Text variant="heading">{t('steps.notAvailable')}</Text>
  return (
    <>
      <Text variant="heading">{t(state === 'checking' ? 'steps.checking' : 'steps.noneYet')}</Text>
      <StepProgress steps={0} />
    </>
  )
}

export function StepsCard({ today, steps }: { today: Day, steps: number | undefined }): ReactNode {
  const { t } = useTranslation('home')
  const format = useFormat()
  const reached = steps !== undefined && steps >= STEP_GOAL
  const badge = reached && <Badge tone="success" icon="checkmark-circle" label={t('steps.goalReached')} />
  // At large text the badge follows the count, which then stays on the first screenful.
  const stacked = useIsLargeText()
  return (
    <Card flush role="region" aria-label={t('steps.title')}>
      <Scenery flush day={today} cheering={reached} />
      <Column gap="xs" style={styles.body}>
        <Row wrap spread>
          <Text bold color="secondary">{t('steps.title')}</Text>
          {!stacked && badge}
        </Row>
        {steps === undefined
          ? <NoSteps />
          : (
              <>
                <Figure variant="figureHero" value={format.number(steps)} unit={t('steps.unit')} />
                <StepProgress steps={steps} />
              </>
            )}
        {stacked && badge}
      </Column>
    </Card>
  )
}
