import type { ManagedEvent } from '@health-points/rules/api/events'
import type { ReactNode } from 'react'
import { groupCode } from '@health-points/rules/codes'
import { Button, Stack, Text, Title } from '@mantine/core'
import { QRCodeSVG } from 'qrcode.react'
import { useTranslation } from 'react-i18next'
import { useEvent } from '@/hooks/queries/events'
import { useIdParam } from '@/hooks/use-id-param'
import { formatInstant } from '@/lib/format'
import { Page } from '../ui/page'
import { QueryView } from '../ui/query-view'

// Residents read the sheet, so it carries both languages whichever the officer works in.
function InBothLanguages({ text }: { text: 'scan' | 'orType' }): ReactNode {
  const { t } = useTranslation()
  return (
    <div>
      <Text fz={20} fw={700} lang="ja">{t(`events.sheet.${text}`, { lng: 'ja' })}</Text>
      <Text lang="en">{t(`events.sheet.${text}`, { lng: 'en' })}</Text>
    </div>
  )
}

function QrSheet({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation()
  return (
    <Stack align="center" ta="center" maw={680} w="100%" mx="auto" style={{ overflowWrap: 'anywhere' }}>
      <Title order={2} fz={32}>{event.title}</Title>
      <Text fz={20}>{`${formatInstant(event.startsAt)} ・ ${event.place}`}</Text>
      <InBothLanguages text="scan" />
      <QRCodeSVG value={event.qrText} size={400} level="M" marginSize={4} title={t('events.sheet.qrAlt')} />
      <InBothLanguages text="orType" />
      <Text ff="monospace" fz={64} fw={700} lh={1} lts={4}>{groupCode(event.manualCode)}</Text>
    </Stack>
  )
}

export function QrSheetPage(): ReactNode {
  const { t } = useTranslation()
  const query = useEvent(useIdParam())
  return (
    <Page
      title={t('events.sheet.title')}
      description={t('events.sheet.description')}
      backTo="/events"
      actions={<Button disabled={!query.data} onClick={() => window.print()}>{t('events.sheet.print')}</Button>}
    >
      <QueryView query={query}>{event => <QrSheet event={event} />}</QueryView>
    </Page>
  )
}
