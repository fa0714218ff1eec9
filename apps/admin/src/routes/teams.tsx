import type { RouteObject } from 'react-router'
import { TeamsPage } from '@/components/teams/teams-page'

export const teamRoutes: RouteObject[] = [{ path: 'teams', Component: TeamsPage }]
