import type { Feature } from '../../context'

export const teamsFeature: Feature = {}
