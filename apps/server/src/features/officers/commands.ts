import type { Command } from 'commander'
import type { Db } from '../../db/database'
import { existsSync } from 'node:fs'
import process from 'node:process'
import { officerNameSchema } from '@health-points/rules/api/officers'
import { judge } from '@health-points/rules/problems'
import { InvalidArgumentError } from 'commander'
import { openCityDatabase, openLocalDatabase } from '../../commands/databases'
import { StartupError } from '../../startup-error'
import { addOfficer, officerNames, removeOfficer, renewPassword } from './roster'

function parseName(typed: string): string {
  const judged = judge(officerNameSchema, typed)
  if (!judged.ok)
    throw new InvalidArgumentError(judged.problem.text.en)
  return judged.value
}

function noSuchOfficer(name: string): StartupError {
  return new StartupError(`There is no officer named ${name}. "health-points admin list" shows the names.`)
}

function credentials(name: string, password: string): string {
  return `Officer:  ${name}\nPassword: ${password}\nThe password is not shown again.`
}

async function add(db: Db, name: string): Promise<string> {
  const password = await addOfficer(db, name)
  if (!password) {
    const remedy = `"health-points admin password ${name}" gives them a new password.`
    throw new StartupError(`There is already an officer named ${name}. ${remedy}`)
  }
  return credentials(name, password)
}

async function renew(db: Db, name: string): Promise<string> {
  const password = await renewPassword(db, name)
  if (!password)
    throw noSuchOfficer(name)
  return credentials(name, password)
}

async function remove(db: Db, name: string): Promise<string> {
  if (!await removeOfficer(db, name))
    throw noSuchOfficer(name)
  return `Removed ${name}.`
}

async function list(db: Db): Promise<string> {
  return (await officerNames(db)).join('\n') || 'There are no officers. "health-points admin add NAME" adds one.'
}

async function printResult(folder: string | undefined, work: (db: Db) => Promise<string>): Promise<void> {
  // A mistyped folder would otherwise become a new, empty city.
  if (folder !== undefined && !existsSync(folder))
    throw new StartupError(`There is no folder ${folder}. Give the one that "health-points local" keeps its data in.`)
  const database = await (folder === undefined ? openCityDatabase() : openLocalDatabase(folder))
  process.stdout.write(`${await work(database.db).finally(database.close)}\n`)
}

export function addAdminCommands(program: Command): void {
  const admin = program.command('admin').description('manage the officers who can sign in to the console')
  const define = (name: string, description: string, work: typeof add): Command => admin.command(name)
    .description(description)
    .option('--data <folder>', 'the data folder of a stopped "local", instead of the database in DATABASE_URL')
    .action(function (officer) {
      return printResult(this.opts().data, db => work(db, officer))
    })

  for (const command of [
    define('add', 'add an officer and print their password', add),
    define('password', 'give an officer a new password and end their sign-ins', renew),
    define('remove', 'remove an officer and end their sign-ins', remove),
  ])
    command.argument('<name>', 'the officer\'s name', parseName)
  define('list', 'list the officers', list)
}
