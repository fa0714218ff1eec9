import type { Feature } from '../../context'

export const surveysFeature: Feature = {}
