import process from 'node:process'
import { Command, InvalidArgumentError } from 'commander'
import { version } from '../../../package.json'
import { runLocal, runServe } from './commands/run-service'
import { loggable } from './db/errors'
import { addAdminCommands } from './features/officers/commands'
import { StartupError } from './startup-error'

const DEFAULT_PORT = 8080

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('A port is a whole number up to 65535.')
  return Number(text)
}

const program = new Command('health-points')
  .description('Municipal Health Points: the API and the city\'s console')
  .version(version)

function listeningCommand(name: string): Command {
  return program.command(name)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .option('--port <number>', 'the port to listen on; 0 picks a free one', parsePort, DEFAULT_PORT)
}

listeningCommand('local')
  .description('try everything on this machine: API, console and the app\'s browser build, on an embedded database')
  .option('--data <folder>', 'where to keep the data', '.data')
  .option('--empty', 'start without the sample city')
  .option('--in-memory', 'keep nothing on disk')
  .action(runLocal)

listeningCommand('serve')
  .description('run the API and console for a city, on the PostgreSQL in DATABASE_URL')
  .action(runServe)

addAdminCommands(program)

program.parseAsync().catch((error) => {
  console.error(error instanceof StartupError ? error.message : loggable(error).stack)
  process.exit(1)
})
