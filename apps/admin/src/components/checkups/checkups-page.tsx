import type { ReactNode } from 'react'
import { checkupStatusSchema } from '@health-points/rules/api/checkups'
import { CHECKUP_POINTS } from '@health-points/rules/checkups'
import { Anchor, NativeSelect } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { Link, useSearchParams } from 'react-router'
import { useCheckups } from '@/hooks/queries/checkups'
import { formatDay, formatInstant } from '@/lib/format'
import { Page } from '../ui/page'
import { PagedTable } from '../ui/paged-table'

export function CheckupsPage(): ReactNode {
  const { t } = useTranslation()
  const [search, setSearch] = useSearchParams()
  const status = checkupStatusSchema.catch('pending').parse(search.get('status'))
  const checkups = useCheckups(status)
  return (
    <Page title={t('checkups.title')} description={t('checkups.description', { points: CHECKUP_POINTS })}>
      <NativeSelect
        label={t('checkups.status')}
        w={200}
        value={status}
        data={checkupStatusSchema.options.map(value => ({ value, label: t(`checkups.statuses.${value}`) }))}
        onChange={({ target }) => setSearch({ status: target.value })}
      />
      <PagedTable
        query={checkups}
        rowsOf={page => page.checkups}
        rowKey={checkup => checkup.id}
        empty={t(status === 'pending' ? 'checkups.nonePending' : 'checkups.none')}
        columns={[
          { header: t('checkups.submittedAt'), cell: checkup => formatInstant(checkup.submittedAt) },
          { header: t('checkups.nickname'), cell: checkup => checkup.nickname },
          { header: t('checkups.date'), cell: checkup => formatDay(checkup.date) },
          { header: t('checkups.venue'), cell: checkup => checkup.venue },
          {
            header: t('checkups.photo'),
            cell: checkup => t(checkup.hasPhoto ? 'checkups.withPhoto' : 'checkups.withoutPhoto'),
          },
          {
            header: t('common.actions'),
            cell: checkup => <Anchor component={Link} to={`/checkups/${checkup.id}`}>{t('checkups.open')}</Anchor>,
          },
        ]}
      />
    </Page>
  )
}
