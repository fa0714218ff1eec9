import type { Feature } from '../../context'

export const transferFeature: Feature = {}
