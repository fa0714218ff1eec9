import type { RouteObject } from 'react-router'

export const redemptionRoutes: RouteObject[] = []
