import type { Checkup } from '@health-points/rules/api/checkups'
import type { CheckupRow } from './tables'

export function describeCheckup({ id, date, venue, results, photoKey, status, rejectionReason, points, submittedAt }: CheckupRow): Checkup {
  return { id, date, venue, results, status, rejectionReason, points, hasPhoto: photoKey !== null, submittedAt: submittedAt.toISOString() }
}
