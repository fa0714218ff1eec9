import type { RouteObject } from 'react-router'
import { ExportsPage } from '@/components/reports/exports-page'

export const reportRoutes: RouteObject[] = [{ path: 'exports', Component: ExportsPage }]
