import type { Cohort } from '@health-points/rules/api/figures'
import type { Day } from '@health-points/rules/days'
import type { Sex } from '@health-points/rules/profile'
import type { Db } from '../../db/database'
import { firstOfMonth } from '@health-points/rules/days'
import { FEWEST_FOR_AVERAGE } from '@health-points/rules/figures'
import { sexSchema } from '@health-points/rules/profile'
import { ageBandOf } from '@health-points/rules/rankings'
import { sql } from 'drizzle-orm'

const SEXES = [...sexSchema.options, null]

type Sums = Record<'participants' | 'walkers' | 'steps' | 'days', number>
type YearGroup = Sums & { birthYear: number, sex: Sex | null }

/** A suspended resident's steps are left out, since false steps are the likely cause. */
async function readYearGroups(tx: Db, firstDay: Day): Promise<YearGroup[]> {
  const nextMonth = firstOfMonth(firstDay, 1)
  const { rows } = await tx.execute<YearGroup>(sql`
    select birth_year as "birthYear", sex, count(*) as participants, count(walked.days) as walkers,
      coalesce(sum(walked.steps), 0)::bigint as steps, coalesce(sum(walked.days), 0)::bigint as days
    from residents left join (
      select resident_id, sum(steps) as steps, count(*) as days from step_days
      where counted and date >= ${firstDay} and date < ${nextMonth} group by resident_id
    ) walked on resident_id = id and not suspended
    where deleted_at is null and registered_on < ${nextMonth}
    group by birth_year, sex order by birth_year desc`)
  return rows
}

function cohortOf(ageBand: number, sex: Sex | null, groups: YearGroup[]): Cohort {
  const total = (figure: keyof Sums): number => groups.reduce((sum, group) => sum + group[figure], 0)
  const walkers = total('walkers')
  const averageSteps = walkers < FEWEST_FOR_AVERAGE ? null : Math.round(total('steps') / total('days'))
  return { ageBand, sex, participants: total('participants'), walkers, averageSteps }
}

/** The month's participants and their steps, youngest band first. */
export async function countCohorts(tx: Db, firstDay: Day): Promise<Cohort[]> {
  const groups = await readYearGroups(tx, firstDay)
  const bandOf = (group: YearGroup): number => ageBandOf(group.birthYear, firstDay)
  const cohorts = [...new Set(groups.map(bandOf))].flatMap((band) => {
    const inBand = groups.filter(group => bandOf(group) === band)
    return SEXES.map(sex => cohortOf(band, sex, inBand.filter(group => group.sex === sex)))
  })
  return cohorts.filter(cohort => cohort.participants > 0)
}
