import type { Feature } from '../../context'

export const recordsFeature: Feature = {}
