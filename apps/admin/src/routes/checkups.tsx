import type { RouteObject } from 'react-router'
import { CheckupPage } from '@/components/checkups/checkup-page'
import { CheckupsPage } from '@/components/checkups/checkups-page'

export const checkupRoutes: RouteObject[] = [
  { path: 'checkups', Component: CheckupsPage },
  { path: 'checkups/:id', Component: CheckupPage },
]
