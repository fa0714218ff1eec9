import type { Day } from '@health-points/rules/days'
import type { ReactNode } from 'react'
import type { DayLog } from '@/lib/records/day-log'
import type { Explanation, FigureName, Share } from '@/lib/records/explain-day'
import { REVISION_DAYS } from '@health-points/rules/days'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { usePoints } from '@/hooks/queries/use-points'
import { useToday } from '@/hooks/use-today'
import { useFormat } from '@/i18n/use-format'
import { explain, SHARES } from '@/lib/records/explain-day'
import { space } from '@/theme/scales'
import { Figure } from './figure'
import { UnsentMark } from './unsent-mark'

interface ShareRowProps extends Explanation {
  share: Share
  children: ReactNode
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.md },
})

function ShareRow({ share, points, reason, figures = {}, children }: ShareRowProps): ReactNode {
  const { t } = useTranslation('records', { keyPrefix: 'earned' })
  const format = useFormat()
  const spelt = Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, format.number(value)]))
  const amount = points !== null && (
    <Figure value={format.signed(points)} unit={t('unit')} color={points > 0 ? 'accent' : 'secondary'} />
  )
  return (
    <ListRow divided title={t(`shares.${share}`)} trailing={amount}>
      {children}
      <Text variant="note" color="secondary">{t(`reasons.${reason}`, spelt as Record<FigureName, string>)}</Text>
    </ListRow>
  )
}

/** What the day's steps, readings and meals earned, each with the reason. */
export function EarnedCard({ day, log }: { day: Day, log: DayLog }): ReactNode {
  const { t } = useTranslation('records', { keyPrefix: 'earned' })
  const format = useFormat()
  const isToday = useToday() === day
  const ledger = usePoints().data?.history.filter(row => row.day === day)
  const { bar, steps } = log
  const note = bar ? t(`bars.${bar}`, { days: REVISION_DAYS }) : isToday && t('today')
  return (
    <Card flush role="region" aria-label={t('title')} title={t('title')}>
      {note && <Text variant="note" color="secondary" style={styles.note}>{note}</Text>}
      {SHARES.map(share => (
        <ShareRow key={share} share={share} {...explain(share, log, ledger)}>
          {share === 'steps' && steps && (
            <>
              <Figure value={format.number(steps.steps)} unit={t('stepUnit')} />
              <UnsentMark unsent={steps.unsent} />
            </>
          )}
        </ShareRow>
      ))}
    </Card>
  )
}
