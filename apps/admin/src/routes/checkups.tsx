import type { RouteObject } from 'react-router'

export const checkupRoutes: RouteObject[] = []
