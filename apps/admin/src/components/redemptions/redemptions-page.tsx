import type { RedemptionFilter } from '@health-points/rules/api/reports'
import type { ReactNode } from 'react'
import { redemptionFilterSchema, STATUS_NAMES } from '@health-points/rules/api/reports'
import { redemptionStatusSchema } from '@health-points/rules/redemptions'
import { optionalTyped } from '@health-points/rules/typed-input'
import { Button, Group, Stack } from '@mantine/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { REDEMPTIONS_CSV } from '@/api/reports'
import { SelectField, TextField } from '@/components/ui/fields'
import { Page } from '@/components/ui/page'
import { reloadRedemptions, useDownload, useRedemptions } from '@/hooks/queries/reports'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { currentLanguage } from '@/i18n/i18n'
import { RedemptionTable } from './redemption-table'

const DAY_BOXES = ['from', 'to', 'claimedFrom', 'claimedTo'] as const
const EMPTY_BOXES = { status: '', from: '', to: '', claimedFrom: '', claimedTo: '', linkCode: '' }

const box = optionalTyped(z.string())
const typedFilter = z.object({ status: box, from: box, to: box, claimedFrom: box, claimedTo: box, linkCode: box })
  .transform(filled => filled as RedemptionFilter)
  .pipe(redemptionFilterSchema)

export function RedemptionsPage(): ReactNode {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<RedemptionFilter>({})
  const query = useRedemptions(filter)
  const download = useDownload(REDEMPTIONS_CSV)
  const { control, handleSubmit } = useSchemaForm(typedFilter, EMPTY_BOXES)
  const statuses = [
    { value: '', label: t('redemptions.anyStatus') },
    ...redemptionStatusSchema.options.map(value => ({ value, label: STATUS_NAMES[value][currentLanguage()] })),
  ]

  // Both buttons submit the boxes, so the file, the boxes and the list always agree.
  const submit = handleSubmit((typed, event) => {
    setFilter(typed)
    reloadRedemptions(typed)
    const { submitter } = event?.nativeEvent as SubmitEvent
    if (submitter?.id === 'export')
      download.mutate(typed)
  })

  return (
    <Page title={t('redemptions.title')} description={t('redemptions.description')}>
      <form role="search" onSubmit={event => void submit(event)}>
        <Stack gap="sm">
          <Group align="start">
            {DAY_BOXES.map(day => (
              <TextField key={day} control={control} name={day} label={t(`redemptions.${day}`)} type="date" w={190} />
            ))}
          </Group>
          <Group align="start">
            <SelectField control={control} name="status" label={t('redemptions.status')} data={statuses} w={190} />
            <TextField control={control} name="linkCode" label={t('redemptions.linkCode')} w={190} />
            <Button type="submit" mt={25}>{t('redemptions.search')}</Button>
            <Button type="submit" mt={25} id="export" variant="default" loading={download.isPending}>
              {t('redemptions.download')}
            </Button>
          </Group>
        </Stack>
      </form>
      <RedemptionTable query={query} />
    </Page>
  )
}
