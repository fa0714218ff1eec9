import type { Feature } from '../context'
import { accountFeature } from './account'
import { checkupsFeature } from './checkups'
import { coursesFeature } from './courses'
import { eventsFeature } from './events'
import { figuresFeature } from './figures'
import { guessesFeature } from './guesses'
import { ledgerFeature } from './ledger'
import { legalPagesFeature } from './legal-pages'
import { membersFeature } from './members'
import { noticesFeature } from './notices'
import { officerLogFeature } from './officer-log'
import { officersFeature } from './officers'
import { rankingsFeature } from './rankings'
import { recordsFeature } from './records'
import { redemptionsFeature } from './redemptions'
import { reportsFeature } from './reports'
import { residentsFeature } from './residents'
import { surveysFeature } from './surveys'
import { syncFeature } from './sync'
import { teamsFeature } from './teams'
import { transferFeature } from './transfer'

/** Jobs that are due together run in this order. */
export const FEATURES: readonly Feature[] = [
  residentsFeature,
  syncFeature,
  recordsFeature,
  ledgerFeature,
  redemptionsFeature,
  transferFeature,
  accountFeature,
  officersFeature,
  officerLogFeature,
  membersFeature,
  teamsFeature,
  reportsFeature,
  checkupsFeature,
  eventsFeature,
  surveysFeature,
  coursesFeature,
  noticesFeature,
  rankingsFeature,
  figuresFeature,
  guessesFeature,
  legalPagesFeature,
]
