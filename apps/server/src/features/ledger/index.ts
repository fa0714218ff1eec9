import type { Feature } from '../../context'
import { unlinkEntries } from './ledger'

export const ledgerFeature: Feature = { purgeResident: unlinkEntries }
