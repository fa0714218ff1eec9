import { createPassBook } from '@/lib/courses/pass-book'
import { recordsClient } from '@/lib/query-client'
import { database } from '@/lib/storage'
import { session } from '@/stores/session-store'
import { postHits } from './courses'

export const PASSES_KEY = ['checkpoint-passes']

export const passBook = createPassBook({
  database,
  session,
  postHits,
  onChange: () => void recordsClient.invalidateQueries({ queryKey: PASSES_KEY }),
})
