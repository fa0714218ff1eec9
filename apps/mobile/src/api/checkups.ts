import type { Checkup, CheckupBody, CheckupPage } from '@health-points/rules/api/checkups'
import { checkupPageSchema, checkupSchema, withdrawalReplySchema } from '@health-points/rules/api/checkups'
import { untilAnswered } from '@/lib/lost-replies'
import { savedRequest } from '@/lib/storage'
import { api } from './client'

/** A photo of a few megabytes takes longer than other calls on a weak signal. */
const WITH_PHOTO = { timeout: 90_000 }

export type NewCheckup = Omit<CheckupBody, 'requestId'>

export const checkupSubmission = savedRequest<unknown, Checkup>('checkup')

export async function fetchCheckups(cursor: string | null): Promise<CheckupPage> {
  const page = await api.get('/checkups', checkupPageSchema, { cursor })
  if (!cursor)
    await checkupSubmission.settle(page.checkups)
  return page
}

export function submitCheckup({ photo, ...typed }: NewCheckup): Promise<Checkup> {
  // Its length tells a retaken photo from the last one without saving either.
  return checkupSubmission.send([typed, photo?.length], requestId =>
    api.post('/checkups', checkupSchema, { requestId, ...typed, photo }, photo ? WITH_PHOTO : undefined))
}

export async function withdrawCheckup(id: string): Promise<void> {
  await untilAnswered(() => api.delete(`/checkups/${id}`, withdrawalReplySchema))
}

export function checkupPhotoSource(id: string): ReturnType<typeof api.imageSource> {
  return api.imageSource(`/checkups/${id}/photo`)
}
