import { postHits } from '@/api/courses'
import { session } from '@/stores/session-store'
import { recordsClient } from '../query-client'
import { database } from '../storage'
import { createPassBook } from './pass-book'

export const PASSES_KEY = ['checkpoint-passes']

export const passBook = createPassBook({
  database,
  session,
  postHits,
  onChange: () => void recordsClient.invalidateQueries({ queryKey: PASSES_KEY }),
})
