import { DrizzleQueryError } from 'drizzle-orm'

type DriverError = Error & { code?: string }

/** Drizzle's wrapper quotes the query's values, which must reach no log. */
export function driverError(error: unknown): DriverError {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  return cause instanceof Error ? cause : new Error(String(cause))
}

/** PostgreSQL's class 22: a value that it cannot store, such as text with a NUL. */
export function isUnstorableValue(error: unknown): boolean {
  return /^22\w{3}$/.test(driverError(error).code ?? '')
}

// Connection failures, exhausted resources, shutdowns, deadlocks, and the socket's own errors.
const PASSING_CODE = /^(?:08\w{3}|53\w{3}|57\w{3}|40001|40P01|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/
// pg gives these no code.
const PASSING_MESSAGE = /^(?:Connection terminated|Client .* not queryable|timeout exceeded when trying to connect)/

/** Whether the same call may well succeed in a moment. */
export function isPassingFault(error: unknown): boolean {
  const { code = '', message } = driverError(error)
  return PASSING_CODE.test(code) || PASSING_MESSAGE.test(message)
}
