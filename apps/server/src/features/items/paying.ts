import type { Payment } from '@health-points/rules/items'
import type { Db } from '../../db/database'
import type { Entry, Item } from '../ledger/ledger'
import type { Act } from '../officer-log/log'
import type { ResidentRow } from '../residents/tables'
import { paymentFor, payOnce } from '../ledger/ledger'

/** The reply of a call that paid nothing. It says so if the phone's earlier account is the reason. */
export async function nothingPaid(db: Db, item: Item): Promise<Payment> {
  const { paidOnPhone } = await paymentFor(db, item)
  return paidOnPhone ? { awarded: 0, paidOnPhone } : { awarded: 0 }
}

/** Pays for a checkup, event, survey or course, once. */
export async function payForItem(tx: Db, entry: Entry & Item): Promise<Payment> {
  const awarded = await payOnce(tx, entry)
  return awarded ? { awarded } : nothingPaid(tx, entry)
}

/** What the officers' log says of a payment, given the resident as they stood before it. */
export function paidTo({ memberNumber, balance }: ResidentRow, points: number): Omit<Act, 'kind'> {
  return { memberNumber, before: balance, after: balance + points }
}
