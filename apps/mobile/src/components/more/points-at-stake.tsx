import type { ReactNode } from 'react'
import { groupCode } from '@health-points/rules/codes'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { BalanceCard } from '@/components/points/balance-card'
import { Notice } from '@/components/ui/notice'
import { QueryView } from '@/components/ui/query-view'
import { LoadingView } from '@/components/ui/states'
import { Text } from '@/components/ui/text'
import { usePoints } from '@/hooks/queries/use-points'
import { useOpenCodes } from '@/hooks/queries/use-redemptions'
import { useFormat } from '@/i18n/use-format'

interface PointsAtStakeProps {
  /** Is given the loss in words, for the question that comes before the deletion. */
  children: (warning: string) => ReactNode
}

interface StakeProps extends PointsAtStakeProps {
  balance: number
  codes: ReadonlyArray<{ linkCode: string, points: number }>
}

function Stake({ balance, codes, children }: StakeProps): ReactNode {
  const { t } = useTranslation('more', { keyPrefix: 'deletion' })
  const format = useFormat()
  const inCodes = codes.reduce((sum, code) => sum + code.points, 0)
  const amounts = { balance: format.number(balance), inCodes: format.number(inCodes) }
  const warning = codes.length > 0
    ? t('lossWithCodes', { ...amounts, count: codes.length, total: format.number(balance + inCodes) })
    : t('loss', { ...amounts, count: balance })
  return (
    <>
      <BalanceCard balance={balance}>
        <Text bold color="danger">{t('lost')}</Text>
      </BalanceCard>
      {codes.length > 0 && (
        <Notice tone="warning" title={t('openCodes.title')} message={t('openCodes.message')}>
          {codes.map(({ linkCode, points }) => (
            <Text key={linkCode} variant="note" bold>
              {t('openCodes.row', { code: groupCode(linkCode), points: format.number(points) })}
            </Text>
          ))}
        </Notice>
      )}
      {children(warning)}
    </>
  )
}

/** What deleting the account would cost: its balance, and the link codes that are still open. */
export function PointsAtStake({ children }: PointsAtStakeProps): ReactNode {
  const points = usePoints()
  const openCodes = useOpenCodes()
  const { refetch } = points
  useEffect(() => void refetch(), [refetch])
  // A cached figure may be too low, so it is shown only once asking for a newer one has failed.
  if (!points.isFetchedAfterMount || !openCodes.isFetchedAfterMount)
    return <LoadingView />
  return (
    <QueryView query={points}>
      {({ balance }) => (
        <QueryView query={openCodes}>{codes => <Stake balance={balance} codes={codes}>{children}</Stake>}</QueryView>
      )}
    </QueryView>
  )
}
