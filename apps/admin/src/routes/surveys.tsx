import type { RouteObject } from 'react-router'
import { NewSurveyPage, SurveyPage } from '@/components/surveys/survey-editor'
import { SurveysPage } from '@/components/surveys/surveys-page'

export const surveyRoutes: RouteObject[] = [
  { path: 'surveys', Component: SurveysPage },
  { path: 'surveys/new', Component: NewSurveyPage },
  { path: 'surveys/:id', Component: SurveyPage },
]
