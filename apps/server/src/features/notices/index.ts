import type { ManagedNotice, NoticeBody, Notices } from '@health-points/rules/api/notices'
import type { Context, Feature } from '../../context'
import type { ItemKind, Saving } from '../items/saving'
import type { NoticeRow } from './tables'
import { isNoticeUp, managedNoticeSchema, noticeBodySchema, noticesSchema } from '@health-points/rules/api/notices'
import { dayOf } from '@health-points/rules/days'
import { problem } from '@health-points/rules/problems'
import { Refusal } from '../../http/refusal'
import { listCancelled } from '../events/reading'
import { saveItem } from '../items/saving'
import { notices } from './tables'

/** The city has one notice, so its id is fixed. */
const NOTICE_ID = '00000000-0000-0000-0000-000000000001'

const ALREADY_OVER = problem('past_date', '今日以降の日付を入力してください。', 'Enter today or a later day.')

async function noticeColumns({ text, endsOn }: NoticeBody, { nowMs }: Saving): Promise<Partial<NoticeRow>> {
  if (text && endsOn < dayOf(nowMs))
    throw new Refusal(422, ALREADY_OVER, 'endsOn')
  return { text, endsOn }
}

const NOTICE: ItemKind<NoticeRow, NoticeBody> = {
  table: notices,
  created: noticeColumns,
  edited: (body, _saved, saving) => noticeColumns(body, saving),
}

async function readNotice({ db, now }: Context): Promise<ManagedNotice> {
  const [notice] = await db.select().from(notices)
  return notice ?? { text: '', endsOn: dayOf(now()), version: 0 }
}

async function noticesFor(context: Context, residentId: string): Promise<Notices> {
  const notice = await readNotice(context)
  return {
    notice: isNoticeUp(notice, dayOf(context.now())) ? notice : null,
    cancelledEvents: await listCancelled(context, residentId),
  }
}

export const noticesFeature: Feature = {
  routes(api, context) {
    api.get('/notices', {
      config: { caller: 'resident' },
      schema: {
        summary: 'The city\'s notice, and the cancelled events that the resident had registered for',
        response: { 200: noticesSchema },
      },
    }, ({ resident }) => noticesFor(context, resident.id))

    api.get('/admin/notice', {
      config: { caller: 'officer' },
      schema: { summary: 'The city\'s notice, shown or not', response: { 200: managedNoticeSchema } },
    }, () => readNotice(context))

    api.put('/admin/notice', {
      config: { caller: 'officer' },
      schema: {
        summary: 'Write the city\'s notice, or take it down with an empty text',
        body: noticeBodySchema,
        response: { 200: managedNoticeSchema },
      },
    }, ({ body }) => saveItem(context, NOTICE, { body, id: NOTICE_ID, mayBeNew: true }))
  },
}
