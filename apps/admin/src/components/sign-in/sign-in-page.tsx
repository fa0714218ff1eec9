import type { ReactNode } from 'react'
import { Center, Paper, Stack, Text } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { LanguageSwitch } from '@/components/shell/language-switch'
import { Page } from '@/components/ui/page'
import { SignInForm } from './sign-in-form'

export function SignInPage(): ReactNode {
  const { t } = useTranslation()
  return (
    <Center component="main" mih="100vh" bg="gray.0" p="md">
      <Stack w={420}>
        <Text fw={700} size="lg" ta="center">{t('common.product')}</Text>
        <Paper withBorder p="xl" radius="lg">
          <Page title={t('signIn.title')} actions={<LanguageSwitch />}>
            <SignInForm />
            <Text c="dimmed" size="sm">{t('signIn.help')}</Text>
          </Page>
        </Paper>
      </Stack>
    </Center>
  )
}
