import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core'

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
