import type { Feature } from '../../context'

export const accountFeature: Feature = {}
