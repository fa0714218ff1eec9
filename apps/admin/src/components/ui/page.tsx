import type { ReactNode } from 'react'
import { Anchor, Group, Stack, Text, Title } from '@mantine/core'
import { useDocumentTitle } from '@mantine/hooks'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'

interface PageProps {
  title: string
  description?: string
  /** Buttons beside the title. */
  actions?: ReactNode
  /** The address of the list that this page belongs to. */
  backTo?: string
  children?: ReactNode
}

export function Page({ title, description, actions, backTo, children }: PageProps): ReactNode {
  const { t } = useTranslation()
  useDocumentTitle(`${title} | ${t('common.product')}`)
  return (
    <Stack maw={1200} gap="lg">
      <Stack gap="xs" className="screen-only">
        {backTo && <Anchor component={Link} to={backTo} w="fit-content">{`← ${t('common.back')}`}</Anchor>}
        <Group justify="space-between">
          <Title order={1} size="h2" style={{ overflowWrap: 'anywhere' }}>{title}</Title>
          <Group gap="sm">{actions}</Group>
        </Group>
        {description && <Text c="dimmed">{description}</Text>}
      </Stack>
      {children}
    </Stack>
  )
}
