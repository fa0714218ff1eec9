import type { ReactNode } from 'react'
import { AppShell, Button, Group, NavLink, Text } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { Outlet, NavLink as RouterLink, useNavigate } from 'react-router'
import { ExpiredDialog } from '@/components/sign-in/expired-dialog'
import { SignInPage } from '@/components/sign-in/sign-in-page'
import { useSignInStore } from '@/stores/sign-in'
import { LanguageSwitch } from './language-switch'

const MENU = [
  { to: '/checkups', label: 'checkups.title' },
  { to: '/events', label: 'events.title' },
  { to: '/surveys', label: 'surveys.title' },
  { to: '/courses', label: 'courses.title' },
  { to: '/notice', label: 'notice.title' },
  { to: '/residents', label: 'members.title' },
  { to: '/teams', label: 'teams.title' },
  { to: '/redemptions', label: 'redemptions.title' },
  { to: '/figures', label: 'reports.figures.title' },
  { to: '/log', label: 'reports.title' },
] as const

export function Shell(): ReactNode {
  const { t } = useTranslation()
  const { officer, expired } = useSignInStore()
  const navigate = useNavigate()
  if (!officer)
    return <SignInPage />
  return (
    <AppShell header={{ height: 60 }} navbar={{ width: 220, breakpoint: 0 }} padding="xl">
      <AppShell.Header className="screen-only">
        <Group h="100%" px="md" wrap="nowrap">
          <Text fw={700} size="lg" mr="auto" truncate>{t('common.product')}</Text>
          <Text c="dimmed" truncate>{officer.name}</Text>
          <LanguageSwitch />
          <Button variant="default" onClick={() => void navigate('/sign-out')}>{t('signIn.signOut')}</Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" aria-label={t('common.navigation')} className="screen-only" style={{ overflowY: 'auto' }}>
        {MENU.map(({ to, label }) => (
          <NavLink
            key={to}
            component={RouterLink}
            to={to}
            label={t(label)}
            fw={500}
            bdrs="md"
          />
        ))}
      </AppShell.Navbar>
      <AppShell.Main><Outlet /></AppShell.Main>
      {expired && <ExpiredDialog name={officer.name} />}
    </AppShell>
  )
}
