import type { CheckupClaim } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { CHECKUP_MEASURE_NAMES, CHECKUP_MEASURES } from '@health-points/rules/checkups'
import { SimpleGrid, Stack, Switch, Text } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { useCheckup } from '@/hooks/queries/checkups'
import { useIdParam } from '@/hooks/use-id-param'
import { formatDay, formatInstant } from '@/lib/format'
import { Facts } from '../ui/facts'
import { Page } from '../ui/page'
import { ProtectedImage } from '../ui/protected-image'
import { QueryView } from '../ui/query-view'
import { DecisionButtons } from './decision-buttons'

function CheckupFacts({ checkup }: { checkup: CheckupClaim }): ReactNode {
  const { t } = useTranslation()
  const results = CHECKUP_MEASURE_NAMES.map((name): [string, string] => {
    const { decimals, unit } = CHECKUP_MEASURES[name]
    const value = checkup.results[name]
    return [
      t(`checkups.results.${name}`),
      value === undefined ? t('checkups.blank') : `${value.toFixed(decimals)} ${unit}`,
    ]
  })
  return (
    <Facts
      rows={[
        [t('checkups.nickname'), checkup.nickname],
        [t('checkups.birthYear'), checkup.birthYear],
        [t('checkups.date'), formatDay(checkup.date)],
        [t('checkups.venue'), checkup.venue],
        ...results,
        [t('checkups.submittedAt'), formatInstant(checkup.submittedAt)],
        [t('checkups.status'), t(`checkups.statuses.${checkup.status}`)],
        [t('checkups.reviewedAt'), checkup.reviewedAt && formatInstant(checkup.reviewedAt)],
        [t('checkups.reviewedBy'), checkup.reviewedBy],
        [t('checkups.points'), checkup.status === 'approved' ? checkup.points : null],
        [t('checkups.reason'), checkup.rejectionReason],
      ]}
    />
  )
}

export function CheckupPage(): ReactNode {
  const { t } = useTranslation()
  const query = useCheckup(useIdParam())
  const [enlarged, { toggle }] = useDisclosure()
  return (
    <Page title={t('checkups.claim')} backTo="/checkups">
      <QueryView query={query}>
        {checkup => (
          <SimpleGrid cols={{ base: 1, lg: enlarged ? 1 : 2 }} spacing="xl">
            <Stack>
              <CheckupFacts checkup={checkup} />
              {checkup.status === 'pending' && <DecisionButtons checkup={checkup} />}
            </Stack>
            {checkup.hasPhoto
              ? (
                  <Stack>
                    <Switch label={t('checkups.enlarge')} checked={enlarged} onChange={toggle} />
                    <ProtectedImage
                      url={`/checkups/${checkup.id}/photo`}
                      alt={t('checkups.photoAlt')}
                      bd="1px solid gray.3"
                    />
                  </Stack>
                )
              : <Text c="dimmed">{t('checkups.noPhoto')}</Text>}
          </SimpleGrid>
        )}
      </QueryView>
    </Page>
  )
}
