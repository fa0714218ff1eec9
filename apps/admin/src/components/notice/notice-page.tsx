import type { ManagedNotice, NoticeBody } from '@health-points/rules/api/notices'
import type { ReactNode } from 'react'
import { isNoticeUp, managedNoticeSchema, MAX_NOTICE_LENGTH, noticeBodySchema } from '@health-points/rules/api/notices'
import { dayOf, daySchema } from '@health-points/rules/days'
import { Alert, Stack } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { request } from '@/api/client'
import { useItemForm } from '@/hooks/use-item-form'
import { formatDay } from '@/lib/format'
import { queryClient } from '@/lib/query-client'
import { ColleaguesEdit } from '../ui/colleagues-edit'
import { ConfirmButton } from '../ui/confirm-button'
import { LongTextField, TextField } from '../ui/fields'
import { Form } from '../ui/form'
import { Page } from '../ui/page'
import { QueryView } from '../ui/query-view'

const NOTICE_KEY = ['notice']

const noticeForm = z.object({ text: noticeBodySchema.shape.text.min(1), endsOn: z.string().min(1).pipe(daySchema) })
type NoticeDraft = z.input<typeof noticeForm>

function fetchNotice(): Promise<ManagedNotice> {
  return request(managedNoticeSchema, { url: '/notice' })
}

function saveNotice(data: NoticeBody): Promise<ManagedNotice> {
  return request(managedNoticeSchema, { method: 'PUT', url: '/notice', data })
}

/** Refused if a colleague has put up another notice meanwhile. One that is already down stays so. */
async function takeDownNotice({ endsOn, version }: ManagedNotice): Promise<ManagedNotice> {
  const latest = await fetchNotice()
  if (!latest.text)
    return latest
  return saveNotice({ text: '', endsOn, baseVersion: version })
}

function draftOf(notice?: ManagedNotice): NoticeDraft {
  return notice?.text ? { text: notice.text, endsOn: notice.endsOn } : { text: '', endsOn: '' }
}

function NoticeForm({ notice }: { notice: ManagedNotice }): ReactNode {
  const { t } = useTranslation()
  const { form, submit, missed } = useItemForm({
    schema: noticeForm,
    item: notice,
    draftOf,
    save: saveNotice,
    fetchSaved: fetchNotice,
  })
  const describe = ({ text, endsOn }: NoticeDraft): Record<string, string> => ({
    [t('notice.text')]: text,
    [t('notice.endsOn')]: formatDay(endsOn),
  })
  return (
    <Form form={form} onSubmit={submit} submitLabel={t('notice.publish')}>
      <LongTextField
        control={form.control}
        name="text"
        label={t('notice.text')}
        description={t('notice.textHelp', { max: MAX_NOTICE_LENGTH })}
      />
      <TextField
        control={form.control}
        name="endsOn"
        type="date"
        max="9998-12-31"
        label={t('notice.endsOn')}
        description={t('notice.endsOnHelp')}
        w={320}
      />
      {missed && <ColleaguesEdit missed={missed} describe={describe} />}
    </Form>
  )
}

export function NoticePage(): ReactNode {
  const { t } = useTranslation()
  const query = useQuery({ queryKey: NOTICE_KEY, queryFn: fetchNotice })
  const [takenDownAt, setTakenDownAt] = useState<number>()
  const shown = query.data && isNoticeUp(query.data, dayOf(query.dataUpdatedAt)) ? query.data : undefined

  async function takeDown(notice: ManagedNotice): Promise<void> {
    const emptied = await takeDownNotice(notice)
    queryClient.setQueryData(NOTICE_KEY, emptied)
    setTakenDownAt(emptied.version)
  }

  const takeDownButton = shown && (
    <ConfirmButton
      variant="outline"
      color="red"
      label={t('notice.takeDown')}
      title={t('notice.takeDownTitle')}
      body={t('notice.takeDownBody')}
      onConfirm={() => takeDown(shown)}
    />
  )
  return (
    <Page title={t('notice.title')} description={t('notice.description')} actions={takeDownButton}>
      <QueryView query={query}>
        {notice => (
          <Stack maw={720}>
            <Alert color="blue" role="status">
              {shown ? t('notice.up', { day: formatDay(shown.endsOn) }) : t('notice.down')}
            </Alert>
            {/* Taking the notice down starts an empty form. */}
            <NoticeForm key={takenDownAt} notice={notice} />
          </Stack>
        )}
      </QueryView>
    </Page>
  )
}
