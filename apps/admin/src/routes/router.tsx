import { createBrowserRouter, Navigate, redirect } from 'react-router'
import { signOut } from '@/api/officers'
import { CrashPage, NotFoundPage } from '@/components/shell/fallback-pages'
import { Shell } from '@/components/shell/shell'
import { TeamsPage } from '@/components/teams/teams-page'
import { checkupRoutes } from './checkups'
import { courseRoutes } from './courses'
import { eventRoutes } from './events'
import { redemptionRoutes } from './redemptions'
import { reportRoutes } from './reports'
import { surveyRoutes } from './surveys'

export const router = createBrowserRouter([{
  Component: Shell,
  children: [{
    ErrorBoundary: CrashPage,
    children: [
      { index: true, element: <Navigate to="/checkups" replace /> },
      ...checkupRoutes,
      ...eventRoutes,
      ...surveyRoutes,
      ...courseRoutes,
      { path: 'teams', Component: TeamsPage },
      ...redemptionRoutes,
      ...reportRoutes,
      // An address, so that a half-filled form asks first, as it does for any other way of leaving.
      { path: 'sign-out', element: null, loader: () => signOut().then(() => redirect('/')) },
      { path: '*', Component: NotFoundPage },
    ],
  }],
}], { basename: '/admin' })
