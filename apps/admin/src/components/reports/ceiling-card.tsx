import type { Ceiling } from '@health-points/rules/api/redemptions'
import type { ReactNode } from 'react'
import { ceilingPointsSchema, ceilingState } from '@health-points/rules/redemptions'
import { typedPoints } from '@health-points/rules/typed-input'
import { Badge, Button, Group, Paper, Progress, Stack, Text } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { TextField } from '@/components/ui/fields'
import { FormDialog } from '@/components/ui/form-dialog'
import { useChangeCeiling } from '@/hooks/queries/reports'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { formatNumber } from '@/lib/format'

const typedCeiling = z.object({ points: typedPoints.pipe(ceilingPointsSchema) })

function CeilingDialog({ current, onClose }: { current: number, onClose: () => void }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'reports.ceiling' })
  const form = useSchemaForm(typedCeiling, { points: formatNumber(current) })
  const change = useChangeCeiling()
  return (
    <FormDialog
      title={t('change')}
      form={form}
      onSubmit={({ points }) => change.mutateAsync({ points, replaces: current })}
      onClose={onClose}
    >
      <TextField control={form.control} name="points" label={t('points')} description={t('hint')} data-autofocus />
    </FormDialog>
  )
}

export function CeilingCard({ points, issuedToday }: Ceiling): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'reports.ceiling' })
  const [changing, { open, close }] = useDisclosure()
  const state = ceilingState(points, issuedToday)
  return (
    <Paper withBorder p="md">
      <Stack gap="sm">
        <Group>
          <Text fw={700}>{t('title')}</Text>
          <Text>{t('used', { issued: formatNumber(issuedToday), ceiling: formatNumber(points) })}</Text>
          {state !== 'open' && <Badge color="red">{t(state)}</Badge>}
          <Button variant="default" ml="auto" onClick={open}>{t('change')}</Button>
        </Group>
        <Progress
          aria-label={t('title')}
          value={state === 'open' ? 100 * issuedToday / points : 100}
          color={state === 'open' ? 'blue' : 'red'}
        />
      </Stack>
      {changing && <CeilingDialog current={points} onClose={close} />}
    </Paper>
  )
}
