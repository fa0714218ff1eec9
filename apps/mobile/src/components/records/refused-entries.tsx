import type { ReactNode } from 'react'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { records } from '@/api/phone'
import { Notice } from '@/components/ui/notice'
import { useRefusals } from '@/hooks/queries/use-records'
import { EntrySummary } from './entry-summary'

/** Each entry that the service refused, with its message and values, until the resident dismisses it. */
export function RefusedEntries(): ReactNode {
  const { t } = useTranslation('entries')
  const dismiss = useMutation({ mutationFn: records.dismissRefusal })
  return useRefusals().data?.map(({ key, entry, message }) => (
    <Notice
      key={key}
      tone="danger"
      title={t('refused.title')}
      message={message}
      action={{ label: t('refused.dismiss'), onPress: () => dismiss.mutate(key) }}
    >
      <EntrySummary entry={entry} />
    </Notice>
  ))
}
