import type { Member } from '@health-points/rules/api/members'
import type { ReactNode } from 'react'
import { REDEEMED_DAYS } from '@health-points/rules/api/members'
import { Badge, Group } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { fetchMember } from '@/api/members'
import { Facts } from '@/components/ui/facts'
import { Page } from '@/components/ui/page'
import { QueryView } from '@/components/ui/query-view'
import { useIdParam } from '@/hooks/use-id-param'
import { formatDay, formatNumber } from '@/lib/format'
import { MemberActions } from './member-actions'
import { MemberRecords } from './member-records'

export function StandingBadges({ member: { hidden, suspended } }: { member: Member }): ReactNode {
  const { t } = useTranslation()
  if (!hidden && !suspended)
    return t('members.active')
  return (
    <Group gap="xs">
      {suspended && <Badge color="red">{t('members.suspended.badge')}</Badge>}
      {hidden && <Badge color="yellow">{t('members.hidden.badge')}</Badge>}
    </Group>
  )
}

export function MemberPage(): ReactNode {
  const { t } = useTranslation()
  const id = useIdParam()
  const query = useQuery({ queryKey: ['member', id], queryFn: () => fetchMember(id) })
  return (
    <Page title={query.data?.nickname ?? t('members.title')} backTo="/residents">
      <QueryView query={query}>
        {member => (
          <>
            <Facts
              rows={[
                [t('members.memberNumber'), member.memberNumber],
                [t('members.birthYear'), member.birthYear],
                [t('members.registeredOn'), formatDay(member.registeredOn)],
                [t('members.monthSteps'), formatNumber(member.monthSteps)],
                [t('members.redeemed', { days: REDEEMED_DAYS }), formatNumber(member.redeemed)],
                [t('members.balance'), formatNumber(member.balance)],
                [t('members.standing'), <StandingBadges key="standing" member={member} />],
              ]}
            />
            <MemberActions member={member} />
            <MemberRecords id={member.id} />
          </>
        )}
      </QueryView>
    </Page>
  )
}
