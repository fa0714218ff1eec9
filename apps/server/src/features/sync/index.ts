import type { Feature } from '../../context'

export const syncFeature: Feature = {}
