import type { FastifyRequest } from 'fastify'
import type { Context } from '../../context'
import { problem } from '@health-points/rules/problems'
import { Refusal } from '../../http/refusal'
import { hashSecret, isSameSecret } from '../../secrets'

const WRONG_KEY = problem('wrong_key', '連携用のキーが正しくありません。', 'The operator key is not right.')

export function admitOperator({ tokenHash }: FastifyRequest, { operatorKey }: Context): void {
  if (!operatorKey || !isSameSecret(tokenHash ?? '', hashSecret(operatorKey)))
    throw new Refusal(401, WRONG_KEY)
}
