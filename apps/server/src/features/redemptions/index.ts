import type { Feature } from '../../context'

export const redemptionsFeature: Feature = {}
