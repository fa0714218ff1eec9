import type { Cohort, MonthlyFigures } from '@health-points/rules/api/figures'
import type { StatementLine } from '@health-points/rules/figures'
import type { Language, Wording } from '@health-points/rules/problems'
import type { CsvExport } from '../reports/csv'
import { COHORT_HEADINGS, cohortNames, statementOf } from '@health-points/rules/figures'

const FINAL: Wording = { ja: '確定', en: 'Final' }
const PROVISIONAL: Wording = { ja: '暫定', en: 'Provisional' }

/** One figure to a row, so that several months' files can be stacked and pivoted. */
interface Figure {
  name: Wording
  part?: Wording
  ageBand?: Wording
  sex?: Wording
  value: number | null
}

function figuresOfLine({ name, points, parts = [] }: StatementLine): Figure[] {
  return [{ name, value: points }, ...parts.map(part => ({ name, part: part.name, value: part.points }))]
}

function figuresOfCohort(cohort: Cohort): Figure[] {
  const figures = ['participants', 'walkers', 'averageSteps'] as const
  return figures.map(figure => ({ name: COHORT_HEADINGS[figure], ...cohortNames(cohort), value: cohort[figure] }))
}

export function figuresCsv(figures: MonthlyFigures, language: Language): CsvExport<Figure> {
  const [year, month] = figures.month.split('-').map(Number)
  const status = figures.final ? FINAL : PROVISIONAL
  const rows = [...statementOf(figures).flatMap(figuresOfLine), ...figures.cohorts.flatMap(figuresOfCohort)]
  return {
    subject: { kind: 'figures', month: figures.month },
    rowsAfter: async last => last ? [] : rows,
    columns: [
      { header: { ja: '年', en: 'Year' }, cell: () => year },
      { header: { ja: '月', en: 'Month' }, cell: () => month },
      { header: { ja: '項目', en: 'Figure' }, cell: row => row.name[language] },
      { header: { ja: '内訳', en: 'Of which' }, cell: row => row.part?.[language] },
      { header: COHORT_HEADINGS.ageBand, cell: row => row.ageBand?.[language] },
      { header: COHORT_HEADINGS.sex, cell: row => row.sex?.[language] },
      { header: { ja: '値', en: 'Value' }, cell: row => row.value },
      { header: { ja: '状態', en: 'Status' }, cell: () => status[language] },
      { header: { ja: '集計日時', en: 'Counted' }, cell: () => new Date(figures.countedAt) },
    ],
  }
}
