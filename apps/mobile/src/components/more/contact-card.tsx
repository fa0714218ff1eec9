import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Fact } from '@/components/ui/fact'
import { FieldError } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { env } from '@/config/env'
import { useMe } from '@/hooks/queries/use-me'
import { useLanguage } from '@/i18n/language'

export function ContactCard(): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'contact' })
  const { name, telephone, url } = env.cityContact
  const desk = name[useLanguage()] ?? t('desk')
  const memberNumber = useMe().data?.memberNumber
  const open = useMutation({ mutationFn: (address: string) => Linking.openURL(address) })
  return (
    <Card title={t('title')}>
      <Text variant="note">{t('advice', { desk })}</Text>
      {memberNumber !== undefined && <Fact label={t('memberNumber')} value={String(memberNumber)} />}
      {telephone !== undefined && (
        <Button
          variant="outlined"
          icon="call-outline"
          label={telephone}
          aria-label={`${t('call')} ${telephone}`}
          onPress={() => open.mutate(`tel:${telephone}`)}
        />
      )}
      {url !== undefined && (
        <Button variant="plain" icon="open-outline" label={t('page')} onPress={() => open.mutate(url)} />
      )}
      <FieldError message={open.isError ? failureText(open.error) : undefined} />
    </Card>
  )
}
