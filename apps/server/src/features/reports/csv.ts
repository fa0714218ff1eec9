import type { ExportSubject } from '@health-points/rules/api/reports'
import type { Wording } from '@health-points/rules/problems'
import type { Options } from 'csv-stringify/sync'
import type { FastifyReply } from 'fastify'
import type { Context } from '../../context'
import { Readable } from 'node:stream'
import { wallClock } from '@health-points/rules/days'
import { stringify } from 'csv-stringify/sync'
import { languageOf } from '../../http/refusal'
import { exportLog } from './tables'

const BATCH_SIZE = 1000

const FOR_JAPANESE_EXCEL: Options = {
  record_delimiter: 'windows',
  // A bare line feed is not the record delimiter, but Excel ends the row at it.
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { date: instant => wallClock(instant.getTime()).replaceAll('-', '/').replace('T', ' ') },
}

export interface CsvColumn<Row> {
  /** A wording follows the officer's language; a string, such as a survey's question, is used as it is. */
  header: Wording | string
  /** A `Date` is written as JST. */
  cell: (row: Row) => string | number | Date | null | undefined
}

export interface CsvExport<Row> {
  /** What the export log will say. Its `kind` also names the file. */
  subject: ExportSubject
  columns: CsvColumn<Row>[]
  /** Up to `limit` rows that follow `last` in a fixed order. No connection is held between batches, however slow the reader. */
  rowsAfter: (last: Row | undefined, limit: number) => Promise<Row[]>
}

async function* chunks<Row>(headers: string[], { columns, rowsAfter }: CsvExport<Row>): AsyncGenerator<string> {
  yield stringify([headers], { ...FOR_JAPANESE_EXCEL, bom: true })
  let rows: Row[] = []
  do {
    rows = await rowsAfter(rows.at(-1), BATCH_SIZE)
    yield stringify(rows.map(row => columns.map(column => column.cell(row))), FOR_JAPANESE_EXCEL)
  } while (rows.length === BATCH_SIZE)
}

/** Records an officer's export in the log, then streams it a batch at a time. */
export async function sendCsv<Row>({ db, now }: Context, reply: FastifyReply, csv: CsvExport<Row>): Promise<FastifyReply> {
  const { request } = reply
  await db.insert(exportLog).values({ officer: request.officer.name, exportedAt: new Date(now()), subject: csv.subject })
  const headers = csv.columns.map(({ header }) => typeof header === 'string' ? header : header[languageOf(request)])
  const stamp = wallClock(now()).replace(/[-:]/g, '').replace('T', '-')
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${csv.subject.kind}-${stamp}.csv"`)
    .send(Readable.from(chunks(headers, csv), { objectMode: false }))
}
