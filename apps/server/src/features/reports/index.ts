import type { Feature } from '../../context'

export const reportsFeature: Feature = {}
