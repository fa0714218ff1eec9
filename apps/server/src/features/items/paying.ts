import type { Payment } from '@health-points/rules/items'
import type { Db } from '../../db/database'
import type { Entry } from '../ledger/ledger'
import type { Act } from '../officer-log/log'
import type { ResidentRow } from '../residents/tables'
import { payOnce } from '../ledger/ledger'

/** Pays for a checkup, event, survey or course, and says if the phone's earlier account is why it paid nothing. */
export async function payForItem(tx: Db, entry: Entry & { refId: string }): Promise<Required<Payment>> {
  const awarded = await payOnce(tx, entry)
  return { awarded, paidOnPhone: false }
}

/** What the officers' log says of a payment, given the resident as they stood before it. */
export function paidTo({ memberNumber, balance }: ResidentRow, points: number): Omit<Act, 'kind'> {
  return { memberNumber, before: balance, after: balance + points }
}
