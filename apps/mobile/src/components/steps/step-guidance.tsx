import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { linkSteps, phone } from '@/api/phone'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useAskLabel } from '@/hooks/use-permission'
import { usePlatformName, useStepStatus } from '@/hooks/use-step-status'

const SOURCE_OF = { openAppSettings: 'sensor', openPlatform: 'platform', install: 'platform' } as const

function SettingsButton({ to }: { to: keyof typeof SOURCE_OF }): ReactNode {
  const { t } = useTranslation('steps', { keyPrefix: 'guidance' })
  const label = t(to, { platform: usePlatformName() })
  const settings = useMutation({ mutationFn: phone.steps.openSettings })
  return <Button compact variant="outlined" label={label} onPress={() => settings.mutate(SOURCE_OF[to])} />
}

/** Once the system has been asked, it may never show its dialog again, so the settings are offered after a try. */
function AskAgain(): ReactNode {
  const { t } = useTranslation('steps', { keyPrefix: 'guidance' })
  const { platform, sensor } = useStepStatus()
  const label = useAskLabel(t(platform === 'granted' ? 'allowSensor' : 'link'))
  const link = useMutation({ mutationFn: linkSteps })
  const tried = link.isSuccess || link.isError
  return (
    <>
      <Button compact variant="outlined" label={label} busy={link.isPending} onPress={() => link.mutate()} />
      {tried && <Text variant="note">{t('noDialog')}</Text>}
      {tried && sensor === 'notGranted' && <SettingsButton to="openAppSettings" />}
      {tried && platform === 'notGranted' && <SettingsButton to="openPlatform" />}
    </>
  )
}

/** A button for each thing that would bring more steps in. */
export function StepRemedies(): ReactNode {
  const { state, platform, sensor } = useStepStatus()
  const isEmpty = platform === 'granted' && state !== 'linked'
  // A phone with a pedometer needs no other app, so that is asked for first.
  const isWorthInstalling = platform === 'needsInstall' && sensor !== 'notGranted'
  return (
    <>
      {(platform === 'notGranted' || sensor === 'notGranted') && <AskAgain />}
      {isEmpty && <SettingsButton to="openPlatform" />}
      {isWorthInstalling && <SettingsButton to="install" />}
    </>
  )
}

/** Says why steps are missing and what to do. With `thorough`, it also mentions a link that would merely be better. */
export function StepGuidance({ thorough = false }: { thorough?: boolean }): ReactNode {
  const { t } = useTranslation('steps', { keyPrefix: 'guidance' })
  const names = { platform: usePlatformName() }
  const { state, platform } = useStepStatus()
  const hasPlatform = platform !== 'unavailable'
  if (state === 'checking' || state === 'linked' || (state === 'sensorOnly' && !(hasPlatform && thorough)))
    return null
  return (
    <Notice
      tone={state === 'sensorOnly' ? 'accent' : 'warning'}
      title={t(`${state}.title`, names)}
      message={t(`${state}.message`, names)}
    >
      {state === 'onlyWhileOpen' && hasPlatform && <Text variant="note">{t('otherApp', names)}</Text>}
      <StepRemedies />
    </Notice>
  )
}
