import type { RouteObject } from 'react-router'
import { RedemptionsPage } from '@/components/redemptions/redemptions-page'

export const redemptionRoutes: RouteObject[] = [{ path: 'redemptions', Component: RedemptionsPage }]
