import type { RouteObject } from 'react-router'
import { RedemptionsPage } from '@/components/redemptions/redemptions-page'
import { FiguresPage } from '@/components/reports/figures-page'
import { LogPage } from '@/components/reports/log-page'

export const reportRoutes: RouteObject[] = [
  { path: 'redemptions', Component: RedemptionsPage },
  { path: 'figures', Component: FiguresPage },
  { path: 'log', Component: LogPage },
]
