import type { Feature } from '../../context'

export const coursesFeature: Feature = {}
