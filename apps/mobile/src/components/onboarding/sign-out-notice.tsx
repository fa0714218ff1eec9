import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EntrySummary } from '@/components/records/entry-summary'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useLeftBehind } from '@/hooks/queries/use-records'
import { keyOf } from '@/lib/records/entry'
import { session, useSession } from '@/stores/session-store'
import { EraseDialog } from './erase-dialog'

/** Why the last account left this phone, and what it had not sent. */
export function SignOutNotice(): ReactNode {
  const { t } = useTranslation(['farewell', 'common'])
  const farewell = useSession(state => state.farewell)
  const { data: unsent } = useLeftBehind(farewell?.owner)
  const [asking, setAsking] = useState(false)
  const dismiss = useMutation({ mutationFn: session.dismissFarewell })
  if (!farewell || !unsent)
    return null
  return (
    <Notice
      tone={unsent.length || farewell.reason === 'signed_out' ? 'warning' : 'accent'}
      title={t(`${farewell.reason}.title`)}
      message={t(`${farewell.reason}.message`)}
      action={{ label: t('common:close'), onPress: () => unsent.length ? setAsking(true) : dismiss.mutate() }}
    >
      {unsent.length > 0 && <Text variant="note" bold>{t('unsent')}</Text>}
      {unsent.map(entry => <EntrySummary key={keyOf(entry)} entry={entry} />)}
      <EraseDialog open={asking} words={t('discard', { returnObjects: true })} onClose={() => setAsking(false)} />
    </Notice>
  )
}
