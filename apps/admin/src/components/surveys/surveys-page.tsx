import type { ReactNode } from 'react'
import { Anchor, Button } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'
import { useSurveys } from '@/hooks/queries/surveys'
import { formatInstant, formatNumber } from '@/lib/format'
import { DownloadButton } from '../ui/download-button'
import { Page } from '../ui/page'
import { PagedTable } from '../ui/paged-table'

export function SurveysPage(): ReactNode {
  const { t } = useTranslation()
  const surveys = useSurveys()
  return (
    <Page title={t('surveys.title')} actions={<Button component={Link} to="/surveys/new">{t('surveys.add')}</Button>}>
      <PagedTable
        query={surveys}
        rowsOf={page => page.surveys}
        rowKey={survey => survey.id}
        empty={t('surveys.none')}
        columns={[
          {
            header: t('surveys.name'),
            cell: survey => <Anchor component={Link} to={`/surveys/${survey.id}`}>{survey.title}</Anchor>,
          },
          { header: t('surveys.closesAt'), cell: survey => formatInstant(survey.closesAt) },
          { header: t('surveys.points'), cell: survey => formatNumber(survey.points), numeric: true },
          { header: t('surveys.answerCount'), cell: survey => formatNumber(survey.answerCount), numeric: true },
          {
            header: t('common.actions'),
            cell: survey => (
              <DownloadButton
                size="xs"
                url={`/surveys/${survey.id}/answers.csv`}
              >
                {t('surveys.download')}
              </DownloadButton>
            ),
          },
        ]}
      />
    </Page>
  )
}
