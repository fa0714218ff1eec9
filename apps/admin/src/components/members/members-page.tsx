import type { Member, MemberFilter } from '@health-points/rules/api/members'
import type { ReactNode } from 'react'
import { memberFilterSchema, memberOrderSchema, REDEEMED_DAYS } from '@health-points/rules/api/members'
import { Anchor, Button, Group } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { Link, useLocation, useSearchParams } from 'react-router'
import { fetchMembers } from '@/api/members'
import { SelectField, TextField } from '@/components/ui/fields'
import { Page } from '@/components/ui/page'
import { PagedTable } from '@/components/ui/paged-table'
import { usePagedQuery } from '@/hooks/use-paged-query'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { formatDay, formatNumber } from '@/lib/format'
import { StandingBadges } from './member-page'

function SearchForm({ filter }: { filter: MemberFilter }): ReactNode {
  const { t } = useTranslation()
  const [, setParams] = useSearchParams()
  const { control, handleSubmit } = useSchemaForm(memberFilterSchema, filter)
  const orders = memberOrderSchema.options.map(value => ({ value, label: t(`members.orders.${value}`) }))
  return (
    <form role="search" onSubmit={event => void handleSubmit(wanted => setParams(wanted))(event)}>
      <Group align="start">
        <TextField control={control} name="search" label={t('members.search')} w={300} />
        <SelectField control={control} name="order" label={t('members.order')} data={orders} />
        <Button type="submit" mt={25}>{t('members.find')}</Button>
      </Group>
    </form>
  )
}

function linkTo({ id, memberNumber }: Member): ReactNode {
  return <Anchor component={Link} to={`/residents/${id}`}>{memberNumber}</Anchor>
}

export function MembersPage(): ReactNode {
  const { t } = useTranslation()
  // In the address, so that going back from a resident finds the list as it was.
  const [params] = useSearchParams()
  const filter = memberFilterSchema.catch(memberFilterSchema.parse({})).parse(Object.fromEntries(params))
  // New at each search, so that repeating one reloads it.
  const { key: visit } = useLocation()
  const query = usePagedQuery(['members', filter, visit], cursor => fetchMembers(filter, cursor))
  return (
    <Page title={t('members.title')} description={t('members.description')}>
      <SearchForm key={params.toString()} filter={filter} />
      <PagedTable
        query={query}
        rowsOf={page => page.residents}
        rowKey={member => member.id}
        empty={t('members.nobody')}
        columns={[
          { header: t('members.memberNumber'), cell: linkTo },
          { header: t('members.nickname'), cell: member => member.nickname },
          { header: t('members.registeredOn'), cell: member => formatDay(member.registeredOn) },
          { header: t('members.monthSteps'), cell: member => formatNumber(member.monthSteps), numeric: true },
          {
            header: t('members.redeemed', { days: REDEEMED_DAYS }),
            cell: member => formatNumber(member.redeemed),
            numeric: true,
          },
          { header: t('members.balance'), cell: member => formatNumber(member.balance), numeric: true },
          { header: t('members.standing'), cell: member => <StandingBadges member={member} /> },
        ]}
      />
    </Page>
  )
}
