import type { RouteObject } from 'react-router'

export const surveyRoutes: RouteObject[] = []
