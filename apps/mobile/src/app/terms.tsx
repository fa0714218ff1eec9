import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'

/** Open at every stage: Welcome, More and Health Connect all link here. */
export default function TermsRoute(): ReactNode {
  const { t } = useTranslation('terms')
  return (
    <Screen back title={t('title')}>
      {Object.values(t('sections', { returnObjects: true })).map(({ title, body }) => (
        <Card key={title} title={title}>
          {body.split('\n').map(paragraph => <Text key={paragraph}>{paragraph}</Text>)}
        </Card>
      ))}
    </Screen>
  )
}
