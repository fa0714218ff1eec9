import type { SignOutReason } from '@health-points/rules/api/common'
import type { Sex } from '@health-points/rules/profile'
import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant } from '../../db/columns'

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  joinCode: text().notNull().unique('companies_join_code'),
  sample: boolean().notNull().default(false),
}, table => [index('companies_name').on(table.name, table.id)])

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  joinCode: text().notNull().unique('groups_join_code'),
  sample: boolean().notNull().default(false),
}, table => [index('groups_name').on(table.name, table.id)])

export const residents = pgTable('residents', {
  id: uuid().primaryKey().defaultRandom(),
  /** For reading out on the telephone. It is no credential. */
  memberNumber: integer().notNull().generatedByDefaultAsIdentity({ startWith: 100_001 }),
  nickname: text().notNull(),
  birthYear: smallint().notNull(),
  sex: text().$type<Sex>(),
  companyId: uuid().references(() => companies.id, { onDelete: 'set null' }),
  /** From the latest checkup that was not rejected. */
  heightCm: doublePrecision(),
  checkupWeightKg: doublePrecision(),
  sample: boolean().notNull().default(false),
  registeredOn: date().notNull(),
  createdAt: instant().notNull(),
  /** The terms agreed to at registration. Null where the app did not say. */
  termsVersion: text(),
  /** Set by an officer: the resident does not rank. */
  hidden: boolean().notNull().default(false),
  /** Set by an officer: the resident neither ranks nor redeems. */
  suspended: boolean().notNull().default(false),
  deletedAt: instant(),

  /** A hash of the registration's request id, by which a retry is recognised. */
  registration: text().unique('residents_registration'),
  /** A hash of the id of the phone that holds the account. */
  deviceId: text(),
  /** A hash of the request that was given the token, and when. */
  signInRequest: text(),
  signedInAt: instant(),
  /** Changes each time the account moves or the app is installed again. */
  phoneSerial: smallint().notNull().default(1),
  /** The last day for which this phone was paid under another account. */
  phonePaidThrough: date(),
  tokenHash: text().unique('residents_token_hash'),
  /** Lets a retry be given the same token. Cleared when the token is first used. */
  tokenSalt: text(),

  /** The sum of the resident's ledger rows. Only the ledger module changes it. */
  balance: integer().notNull().default(0),
  /** The day whose step points are expected but not yet credited. Every sync settles it, so there is at most one. */
  pendingDay: date(),
  /** Goes up whenever the row is locked, so that a sync can tell that what it read is still true. */
  revision: integer().notNull().default(0),
}, table => [
  check('residents_no_debt', sql`${table.balance} >= 0`),
  uniqueIndex('residents_member_number').on(table.memberNumber),
  index('residents_device').on(table.deviceId),
  index('residents_company').on(table.companyId).where(sql`${table.companyId} is not null`),
  index('residents_deleted').on(table.deletedAt).where(sql`${table.deletedAt} is not null`),
])
export type ResidentRow = typeof residents.$inferSelect

export const groupMembers = pgTable('group_members', {
  residentId: uuid().notNull().references(() => residents.id, { onDelete: 'cascade' }),
  groupId: uuid().notNull().references(() => groups.id, { onDelete: 'cascade' }),
}, table => [
  primaryKey({ name: 'group_members_pkey', columns: [table.residentId, table.groupId] }),
  index('group_members_group').on(table.groupId),
])

/** What the accounts that have left a phone were paid for. It names no resident, so it outlasts a purge. */
export const phoneMarks = pgTable('phone_marks', {
  /** Hashed, as in `residents`. */
  deviceId: text().primaryKey(),
  /** The day on which the last account left. */
  paidThrough: date().notNull(),
  /** Checkup years, events, surveys and courses, each as `reason:refId`. */
  paidItems: text().array().notNull(),
  /** A hash by which an account that moved away knows the mark as its own if it comes back. Null after a deletion. */
  seal: text(),
})

/** Lets a phone be told why it was signed out. It names no resident, so it outlasts a purge. */
export const retiredTokens = pgTable('retired_tokens', {
  tokenHash: text().primaryKey(),
  reason: text().$type<SignOutReason>().notNull(),
})
