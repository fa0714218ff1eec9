import type { ListedTeam, NewTeamBody, TeamKind, TeamNameBody, TeamsReply } from '@health-points/rules/api/teams'
import { listedTeamSchema, teamsReplySchema } from '@health-points/rules/api/teams'
import { request, send } from './client'

export function fetchTeams(kind: TeamKind, cursor?: string): Promise<TeamsReply> {
  return request(teamsReplySchema, { url: '/teams', params: { kind, cursor } })
}

export function createTeam(data: NewTeamBody): Promise<ListedTeam> {
  return request(listedTeamSchema, { method: 'POST', url: '/teams', data })
}

export async function renameTeam(id: string, data: TeamNameBody): Promise<void> {
  await send({ method: 'PATCH', url: `/teams/${id}`, data })
}
