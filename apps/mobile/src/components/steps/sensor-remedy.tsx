import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { phone } from '@/api/phone'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useStepStatus } from '@/hooks/use-step-status'

/** Undoes a refusal of the pedometer. On a phone with no platform, the guidance's own buttons already do. */
export function SensorRemedy(): ReactNode {
  const { t } = useTranslation('steps', { keyPrefix: 'guidance' })
  const { platform, sensor } = useStepStatus()
  const ask = useMutation({ mutationFn: phone.steps.requestSensor })
  const settings = useMutation({ mutationFn: phone.steps.openSensorSettings })
  if (sensor !== 'notGranted' || platform === 'unavailable')
    return null
  const asked = ask.isSuccess || ask.isError
  return (
    <>
      <Button compact variant="outlined" label={t('allowSensor')} busy={ask.isPending} onPress={() => ask.mutate()} />
      {asked && <Text variant="note">{t('noDialog')}</Text>}
      {asked && <Button compact variant="outlined" label={t('openAppSettings')} onPress={() => settings.mutate()} />}
    </>
  )
}
