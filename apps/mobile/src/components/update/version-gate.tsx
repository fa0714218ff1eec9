import type { PropsWithChildren, ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useStore } from 'zustand'
import { api } from '@/api/client'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { IconDisc } from '@/components/ui/icon-disc'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { Page, PageScroll } from '@/components/ui/page'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { env } from '@/config/env'
import { openSheets } from '@/stores/sheet-store'
import { space } from '@/theme/scales'

function UpdateNeeded(): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'update' })
  const { storeUrl, version } = env
  const openStore = useMutation({ mutationFn: (url: string) => Linking.openURL(url) })
  useAnnouncement(t('title'))
  return (
    <Page>
      <PageScroll>
        <Column align="center" style={{ paddingTop: space.xl }}>
          <IconDisc name="cloud-download-outline" diameter={88} />
          <Text variant="title" centered>{t('title')}</Text>
        </Column>
        <Text>{t('message')}</Text>
        {storeUrl !== undefined && <Button label={t('openStore')} onPress={() => openStore.mutate(storeUrl)} />}
        {openStore.isError && <Notice tone="danger" message={failureText(openStore.error)} />}
        <Notice icon="shield-checkmark" title={t('safeTitle')} message={t('safe')} />
        <Text variant="note" color="secondary" centered>{t('version', { version })}</Text>
      </PageScroll>
    </Page>
  )
}

/** Takes the app's place while the service turns this version away. Steps go on being read into the queue. */
export function VersionGate({ children }: PropsWithChildren): ReactNode {
  const isTooOld = useStore(api.tooOld)
  const isSheetOpen = useStore(openSheets, count => count > 0)
  return isTooOld && !isSheetOpen ? <UpdateNeeded /> : children
}
