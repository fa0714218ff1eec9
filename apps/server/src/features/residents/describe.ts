import type { Resident } from '@health-points/rules/api/register'
import type { Db } from '../../db/database'
import { prepared } from '../../db/database'

const selectResident = prepared<Resident>('describe-resident', `
  select r.id, r.nickname, r.birth_year as "birthYear", r.sex, r.registered_on as "registeredOn",
    r.member_number as "memberNumber", r.hidden, r.suspended, r.phone_paid_through as "phonePaidThrough",
    r.height_cm as "heightCm", r.checkup_weight_kg as "checkupWeightKg",
    (select to_json(s.issued_at) from spare_codes s where s.resident_id = r.id) as "spareCodeIssuedAt",
    (select json_build_object('id', c.id, 'name', c.name) from companies c where c.id = r.company_id) as company,
    (select coalesce(json_agg(json_build_object('id', g.id, 'name', g.name) order by g.name, g.id), '[]')
      from group_members m join groups g on g.id = m.group_id where m.resident_id = r.id) as groups
  from residents r where r.id = $1`)

/** The resident as their own phone sees them. */
export async function describeResident(db: Db, residentId: string): Promise<Resident> {
  const [resident] = await selectResident(db, residentId)
  return resident!
}
