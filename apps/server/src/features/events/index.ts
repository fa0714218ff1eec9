import type { Feature } from '../../context'

export const eventsFeature: Feature = {}
