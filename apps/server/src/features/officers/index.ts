import type { Feature } from '../../context'

export const officersFeature: Feature = {}
