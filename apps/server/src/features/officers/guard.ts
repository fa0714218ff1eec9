import type { FastifyRequest } from 'fastify'
import type { Context } from '../../context'
import { problem } from '@health-points/rules/problems'
import { Refusal } from '../../http/refusal'

export interface Officer {
  id: string
  name: string
}

export async function admitOfficer(_request: FastifyRequest, _context: Context): Promise<Officer> {
  throw new Refusal(401, problem('signed_out', 'サインインしてください。', 'Please sign in.'))
}
