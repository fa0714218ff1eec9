import { DrizzleQueryError } from 'drizzle-orm'

type DriverError = Error & { code?: string }

// Connection failures, exhausted resources, shutdowns, a primary that has become a standby, and the socket's errors.
const OUTAGE_CODE = /^(?:08\w{3}|53\w{3}|57P\w{2}|25006|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/
// pg gives these no code.
const OUTAGE_MESSAGE = /^(?:Connection terminated|Client .* not queryable|Query read timeout|timeout exceeded)/
// A statement or an idle transaction that ran out of time, and the loser of a conflict or a deadlock.
const UNLUCKY_CODE = /^(?:57014|25P03|40001|40P01)$/

/** Drizzle's wrapper quotes the query's values, which must reach no log. */
export function driverError(error: unknown): DriverError {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  return cause instanceof Error ? cause : new Error(String(cause))
}

/** PostgreSQL's class 22: a value that it cannot store, such as text with a NUL. */
export function isUnstorableValue(error: unknown): boolean {
  return /^22\w{3}$/.test(driverError(error).code ?? '')
}

/** Whether the database or the way to it has failed, so that any other statement would have failed too. */
export function isOutage(error: unknown): boolean {
  const { code = '', message } = driverError(error)
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)
}

/** Whether the same call may well succeed in a moment. */
export function isPassingFault(error: unknown): boolean {
  return isOutage(error) || UNLUCKY_CODE.test(driverError(error).code ?? '')
}

/** What a log may say of an error. A database error's other fields quote the row. */
export function loggable(error: unknown): { type: string, code?: string, message: string, stack: string } {
  const { name, code, message, stack = '' } = driverError(error)
  // PostgreSQL and JSON.parse both quote the value that they could not read.
  const quotesValue = isUnstorableValue(error) || error instanceof SyntaxError
  const safeMessage = quotesValue ? 'a value could not be read' : message
  return { type: name, code, message: safeMessage, stack: stack.replace(message, () => safeMessage) }
}
