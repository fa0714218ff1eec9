import type { ReactNode } from 'react'
import { typedTime } from '@health-points/rules/typed-input'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { z } from 'zod'
import { useStore } from 'zustand'
import { failureText } from '@/api/failure-text'
import { reminders } from '@/api/phone'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { Toggle } from '@/components/ui/toggle'
import { usePermission } from '@/hooks/use-permission'
import { useSchemaForm } from '@/hooks/use-schema-form'

const timeFormSchema = z.object({ dailyTime: typedTime })

function TimeForm({ dailyTime }: { dailyTime: string }): ReactNode {
  const { t } = useTranslation('reminders')
  const { control, handleSubmit, reset, formState: { isDirty } } = useSchemaForm(timeFormSchema, { dailyTime })
  const save = useMutation({
    mutationFn: reminders.choose,
    onSuccess: (_, saved) => reset({ dailyTime: saved.dailyTime }),
  })
  const submit = (): void => void handleSubmit(values => save.mutate(values))()
  return (
    <>
      <TextField
        control={control}
        name="dailyTime"
        label={t('time')}
        hint={t('timeHint')}
        keypad="whole"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <Button label={t('saveTime')} busy={save.isPending} onPress={submit} />
      {save.isSuccess && !isDirty && <Notice tone="success" message={t('timeSaved')} />}
      {save.isError && <Notice tone="danger" message={failureText(save.error)} />}
      <LeaveGuard when={isDirty} />
    </>
  )
}

export default function RemindersRoute(): ReactNode {
  const { t } = useTranslation('reminders')
  const { daily, dailyTime, beforeExpiry } = useStore(reminders.choices)
  const { granted } = usePermission('notifications')
  const { mutate: choose, error } = useMutation({ mutationFn: reminders.choose })
  useEffect(() => {
    if (granted)
      choose({})
  }, [granted, choose])
  return (
    <Screen back title={t('title')}>
      {Platform.OS === 'web' ? <Notice message={t('inBrowser')} /> : <PermissionNotice kind="notifications" />}
      {error && <Notice tone="danger" message={failureText(error)} />}
      <Card>
        <Toggle
          label={t('daily')}
          detail={t('dailyDetail', { time: dailyTime })}
          value={daily}
          onChange={on => choose({ daily: on })}
        />
        {daily && <TimeForm dailyTime={dailyTime} />}
      </Card>
      <Card>
        <Toggle
          label={t('beforeExpiry')}
          detail={t('beforeExpiryDetail')}
          value={beforeExpiry}
          onChange={on => choose({ beforeExpiry: on })}
        />
      </Card>
      <Text variant="note" color="secondary">{t('noValues')}</Text>
    </Screen>
  )
}
