import type { Checkup, CheckupBody, CheckupPage } from '@health-points/rules/api/checkups'
import { checkupPageSchema, checkupSchema } from '@health-points/rules/api/checkups'
import { sendOnce } from '@/lib/storage'
import { api } from './client'

/** A photo of a few megabytes takes longer than other calls on a weak signal. */
const WITH_PHOTO = { timeout: 90_000 }

export type NewCheckup = Omit<CheckupBody, 'requestId'>

export function fetchCheckups(cursor: string | null): Promise<CheckupPage> {
  return api.get('/checkups', checkupPageSchema, { cursor })
}

export function submitCheckup({ photo, ...typed }: NewCheckup): Promise<Checkup> {
  // Its length tells a retaken photo from the last one without saving either.
  return sendOnce('checkup', [typed, photo?.length], requestId => api.post('/checkups', checkupSchema, { requestId, ...typed, photo }, photo ? WITH_PHOTO : undefined))
}

export function checkupPhotoSource(id: string): ReturnType<typeof api.imageSource> {
  return api.imageSource(`/checkups/${id}/photo`)
}
