import type { Feature } from '../../context'

export const rankingsFeature: Feature = {}
