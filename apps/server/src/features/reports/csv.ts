import type { ExportSubject } from '@health-points/rules/api/reports'
import type { Wording } from '@health-points/rules/problems'
import type { Options } from 'csv-stringify/sync'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Context } from '../../context'
import { Socket } from 'node:net'
import { Readable } from 'node:stream'
import { instantCell, textCell } from '@health-points/rules/csv'
import { wallClock } from '@health-points/rules/days'
import { stringify } from 'csv-stringify/sync'
import { loggable } from '../../db/errors'
import { languageOf } from '../../http/refusal'
import { logAct } from '../officer-log/log'

const BATCH_SIZE = 1000

const FOR_JAPANESE_EXCEL: Options = {
  record_delimiter: 'windows',
  // A bare line feed is not the record delimiter, but Excel ends the row at it.
  quoted_match: /[\r\n]/,
  cast: { string: textCell, date: instant => instantCell(instant.getTime()) },
}

export interface CsvColumn<Row> {
  /** A wording follows the officer's language; a string, such as a survey's question, is used as it is. */
  header: Wording | string
  /** A string stays text in a spreadsheet, even one such as `1-2`. A `Date` is written as JST. */
  cell: (row: Row) => string | number | Date | null | undefined
}

export interface CsvExport<Row> {
  /** What the export log will say. Its `kind` also names the file. */
  subject: ExportSubject
  columns: CsvColumn<Row>[]
  /** Up to `limit` rows that follow `last` in a fixed order, from `patientDb`. A slow reader holds no connection. */
  rowsAfter: (last: Row | undefined, limit: number) => Promise<Row[]>
}

async function* batchesOf<Row>({ rowsAfter }: CsvExport<Row>, first: Row[]): AsyncGenerator<Row[]> {
  let rows = first
  yield rows
  while (rows.length === BATCH_SIZE) {
    rows = await rowsAfter(rows.at(-1), BATCH_SIZE)
    yield rows
  }
}

async function* linesOf<Row>(csv: CsvExport<Row>, first: Row[], request: FastifyRequest): AsyncGenerator<string> {
  const headers = csv.columns.map(({ header }) => typeof header === 'string' ? header : header[languageOf(request)])
  yield stringify([headers], { ...FOR_JAPANESE_EXCEL, bom: true })
  try {
    for await (const rows of batchesOf(csv, first))
      yield stringify(rows.map(row => csv.columns.map(column => column.cell(row))), FOR_JAPANESE_EXCEL)
  }
  catch (error) {
    request.log.error({ export: csv.subject.kind, error: loggable(error) }, 'export failed')
    // A proxy that speaks HTTP/1.0 would take a plain close for the end of the file.
    if (request.socket instanceof Socket)
      request.socket.resetAndDestroy()
    // Fastify logs a stream's error whole, and the database's own quotes values.
    throw new Error('The export was cut short')
  }
}

/** Records an officer's export in the log, then streams it a batch at a time. One that fails never looks whole. */
export async function sendCsv<Row>(context: Context, reply: FastifyReply, csv: CsvExport<Row>): Promise<FastifyReply> {
  const { db, now } = context
  const { request } = reply
  const first = await csv.rowsAfter(undefined, BATCH_SIZE)
  await logAct(db, { officer: request.officer.name, nowMs: now() }, { kind: 'export', exported: csv.subject })
  const stamp = wallClock(now()).replace(/[-:]/g, '').replace('T', '-')
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${csv.subject.kind}-${stamp}.csv"`)
    .send(Readable.from(linesOf(csv, first, request), { objectMode: false }))
}
