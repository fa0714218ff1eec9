import { z } from 'zod'
import { textSchema } from '../text'
import { nextCursorSchema, pageQuerySchema } from './common'

/** A resident belongs to at most one company and to a few groups; both are joined with a code. */
export const teamKindSchema = z.enum(['company', 'group'])
export type TeamKind = z.infer<typeof teamKindSchema>

export const teamNameBodySchema = z.object({ name: textSchema({ max: 50 }) })
export type TeamNameBody = z.infer<typeof teamNameBodySchema>

export const newTeamBodySchema = teamNameBodySchema.extend({ kind: teamKindSchema })
export type NewTeamBody = z.infer<typeof newTeamBodySchema>

export const teamsQuerySchema = pageQuerySchema.extend({ kind: teamKindSchema })

export const listedTeamSchema = z.object({
  id: z.string(),
  kind: teamKindSchema,
  name: z.string(),
  joinCode: z.string(),
  members: z.number(),
})
export type ListedTeam = z.infer<typeof listedTeamSchema>

export const teamsReplySchema = z.object({ teams: z.array(listedTeamSchema), next: nextCursorSchema })
export type TeamsReply = z.infer<typeof teamsReplySchema>
