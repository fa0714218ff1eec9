import type { RedemptionFilter } from '@health-points/rules/api/reports'
import type { ReactNode } from 'react'
import { redemptionFilterSchema, STATUS_NAMES } from '@health-points/rules/api/reports'
import { redemptionStatusSchema } from '@health-points/rules/redemptions'
import { optionalTyped } from '@health-points/rules/typed-input'
import { Button, Group } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SelectField, TextField } from '@/components/ui/fields'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { currentLanguage } from '@/i18n/i18n'

const box = optionalTyped(z.string())
const typedFilter = z.object({ status: box, from: box, to: box, linkCode: box })
  .transform(filled => filled as RedemptionFilter)
  .pipe(redemptionFilterSchema)

export function FilterForm({ onFilter }: { onFilter: (filter: RedemptionFilter) => void }): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = useSchemaForm(typedFilter, { status: '', from: '', to: '', linkCode: '' })
  const statuses = redemptionStatusSchema.options.map(value => ({ value, label: STATUS_NAMES[value][currentLanguage()] }))
  return (
    <form role="search" onSubmit={event => void handleSubmit(filter => onFilter(filter))(event)}>
      <Group align="start">
        <SelectField control={control} name="status" label={t('redemptions.status')} data={[{ value: '', label: t('redemptions.anyStatus') }, ...statuses]} />
        <TextField control={control} name="from" label={t('redemptions.from')} type="date" w={170} />
        <TextField control={control} name="to" label={t('redemptions.to')} type="date" w={170} />
        <TextField control={control} name="linkCode" label={t('redemptions.linkCode')} w={220} />
        <Button type="submit" mt={25}>{t('redemptions.search')}</Button>
      </Group>
    </form>
  )
}
