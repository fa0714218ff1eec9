import type { Feature } from '../../context'

export const checkupsFeature: Feature = {}
