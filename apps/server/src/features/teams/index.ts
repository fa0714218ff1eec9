import type { Feature } from '../../context'
import {
  listedTeamSchema,
  newTeamBodySchema,
  teamNameBodySchema,
  teamsQuerySchema,
  teamsReplySchema,
} from '@health-points/rules/api/teams'
import { idParams } from '../../http/id-params'
import { createTeam, listTeams, renameTeam } from './teams'

export const teamsFeature: Feature = {
  routes(api, { db }) {
    api.get('/admin/teams', {
      config: { caller: 'officer' },
      schema: {
        summary: 'Companies or groups by name, with their join codes',
        querystring: teamsQuerySchema,
        response: { 200: teamsReplySchema },
      },
    }, ({ query }) => listTeams(db, query.kind, query.cursor))

    api.post('/admin/teams', {
      config: { caller: 'officer' },
      schema: { summary: 'Create a company or a group', body: newTeamBodySchema, response: { 201: listedTeamSchema } },
    }, async ({ body }, reply) => reply.code(201).send(await createTeam(db, body)))

    api.patch('/admin/teams/:id', {
      config: { caller: 'officer' },
      schema: { summary: 'Rename a company or a group', params: idParams, body: teamNameBodySchema },
    }, async ({ params, body }, reply) => {
      await renameTeam(db, params.id, body.name)
      return reply.code(204).send()
    })
  },
}
