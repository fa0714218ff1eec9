import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { linkSteps, phone } from '@/api/phone'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useStepStatus } from '@/hooks/use-step-status'
import { SensorRemedy } from './sensor-remedy'
import { usePlatformName } from './use-platform-name'

/** The step that can improve matters. Once the system has been asked, it may never show its dialog again. */
function Remedy(): ReactNode {
  const { t } = useTranslation('steps', { keyPrefix: 'guidance' })
  const { platform, sensor } = useStepStatus()
  const link = useMutation({ mutationFn: linkSteps })
  const settings = useMutation({ mutationFn: phone.steps.openSettings })
  const askable = platform === 'notGranted' || platform === 'needsInstall' || (platform === 'unavailable' && sensor === 'notGranted')
  const offersSettings = platform === 'granted' || (askable && !link.isIdle && platform !== 'needsInstall')
  return (
    <>
      {askable && <Button compact variant="outlined" label={t(platform === 'needsInstall' ? 'install' : 'link')} busy={link.isPending} onPress={() => link.mutate()} />}
      {askable && offersSettings && <Text variant="note">{t('noDialog')}</Text>}
      {offersSettings && <Button compact variant="outlined" label={t('openSettings')} onPress={() => settings.mutate()} />}
    </>
  )
}

/** Says why steps are missing and what to do. With `thorough`, it also mentions a link that would merely be better. */
export function StepGuidance({ thorough = false }: { thorough?: boolean }): ReactNode {
  const { t } = useTranslation('steps', { keyPrefix: 'guidance' })
  const names = { platform: usePlatformName() }
  const { state, platform } = useStepStatus()
  const noPlatform = platform === 'unavailable'
  if (state === 'checking' || state === 'linked' || (state === 'sensorOnly' && (noPlatform || !thorough)))
    return null
  return (
    <Notice
      tone={state === 'sensorOnly' ? 'accent' : 'warning'}
      title={t(`${state}.title`, names)}
      message={t(state === 'onlyWhileOpen' && noPlatform ? 'noPlatform' : `${state}.message`, names)}
    >
      <Remedy />
      {/* The status screen has it under its own list. */}
      {!thorough && <SensorRemedy />}
    </Notice>
  )
}
