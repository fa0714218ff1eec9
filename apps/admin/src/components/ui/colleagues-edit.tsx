import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { MissedEdit } from '@/hooks/use-item-form'
import { Paper, Stack, Text } from '@mantine/core'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Facts } from './facts'

interface ColleaguesEditProps<Typed> {
  missed: MissedEdit<Typed>
  /** A draft in words, by label. */
  describe: (draft: Typed) => Record<string, string>
}

/** Goes inside a form. Lists what a colleague changed meanwhile, and says of each change whether saving keeps it. */
export function ColleaguesEdit<Typed extends FieldValues>({ missed, describe }: ColleaguesEditProps<Typed>): ReactNode {
  const { t } = useTranslation()
  const typed = describe(useWatch() as Typed)
  const [before, after] = [describe(missed.before), describe(missed.after)]
  const changed = Object.keys({ ...after, ...before }).filter(label => before[label] !== after[label])

  const change = (label: string): ReactNode => (
    <>
      <Text size="sm">{after[label] || t('editing.removed')}</Text>
      {typed[label] === after[label]
        ? <Text size="sm" c="dimmed">{t('editing.taken')}</Text>
        : <Text size="sm" fw={700}>{t('editing.replaced')}</Text>}
    </>
  )

  return (
    <Paper withBorder p="md" role="region" aria-label={t('editing.title')}>
      <Stack gap="xs">
        <Text fw={700}>{t('editing.title')}</Text>
        <Text size="sm">{t('editing.kept')}</Text>
        <Facts rows={changed.map(label => [label, change(label)])} />
      </Stack>
    </Paper>
  )
}
