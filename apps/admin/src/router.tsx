import { courseKindSchema } from '@health-points/rules/courses'
import { createBrowserRouter, Navigate, redirect } from 'react-router'
import { signOut } from '@/api/officers'
import { CheckupPage } from '@/components/checkups/checkup-page'
import { CheckupsPage } from '@/components/checkups/checkups-page'
import { CourseListPage, EditCoursePage, NewCoursePage } from '@/components/courses/course-pages'
import { EventPage } from '@/components/events/event-page'
import { EventsPage } from '@/components/events/events-page'
import { QrSheetPage } from '@/components/events/qr-sheet-page'
import { MemberPage } from '@/components/members/member-page'
import { MembersPage } from '@/components/members/members-page'
import { NoticePage } from '@/components/notice/notice-page'
import { RedemptionsPage } from '@/components/redemptions/redemptions-page'
import { FiguresPage } from '@/components/reports/figures-page'
import { LogPage } from '@/components/reports/log-page'
import { CrashPage, NotFoundPage } from '@/components/shell/fallback-pages'
import { Shell } from '@/components/shell/shell'
import { NewSurveyPage, SurveyPage } from '@/components/surveys/survey-editor'
import { SurveysPage } from '@/components/surveys/surveys-page'
import { TeamsPage } from '@/components/teams/teams-page'

export const router = createBrowserRouter([{
  Component: Shell,
  children: [{
    ErrorBoundary: CrashPage,
    children: [
      { index: true, element: <Navigate to="/checkups" replace /> },
      { path: 'checkups', Component: CheckupsPage },
      { path: 'checkups/:id', Component: CheckupPage },
      { path: 'events', Component: EventsPage },
      { path: 'events/:id', Component: EventPage },
      { path: 'events/:id/sheet', Component: QrSheetPage },
      { path: 'surveys', Component: SurveysPage },
      { path: 'surveys/new', Component: NewSurveyPage },
      { path: 'surveys/:id', Component: SurveyPage },
      { path: 'courses', Component: CourseListPage },
      ...courseKindSchema.options.map(kind => ({
        path: `courses/new/${kind}`,
        element: <NewCoursePage kind={kind} />,
      })),
      { path: 'courses/:id', Component: EditCoursePage },
      { path: 'notice', Component: NoticePage },
      { path: 'residents', Component: MembersPage },
      { path: 'residents/:id', Component: MemberPage },
      { path: 'teams', Component: TeamsPage },
      { path: 'redemptions', Component: RedemptionsPage },
      { path: 'figures', Component: FiguresPage },
      { path: 'log', Component: LogPage },
      // An address, so that a half-filled form asks first, as it does for any other way of leaving.
      { path: 'sign-out', element: null, loader: () => signOut().then(() => redirect('/')) },
      { path: '*', Component: NotFoundPage },
    ],
  }],
}], { basename: '/admin' })
