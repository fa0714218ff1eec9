import type { RouteObject } from 'react-router'
import { FiguresPage } from '@/components/reports/figures-page'
import { LogPage } from '@/components/reports/log-page'

export const reportRoutes: RouteObject[] = [
  { path: 'figures', Component: FiguresPage },
  { path: 'log', Component: LogPage },
]
