import type { LegalText } from '@health-points/rules/terms'
import type { ReactNode } from 'react'
import { LEGAL_TEXTS, TERMS_VERSION } from '@health-points/rules/terms'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useLanguage } from '@/i18n/language'

function LegalCard({ text }: { text: LegalText }): ReactNode {
  const language = useLanguage()
  return (
    <Card title={text.title[language]}>
      {text.sections.map(({ title, paragraphs }) => (
        <Column key={title.en} gap="xs">
          <Text bold role="heading" aria-level={3}>{title[language]}</Text>
          {paragraphs.map(paragraph => <Text key={paragraph.en}>{paragraph[language]}</Text>)}
        </Column>
      ))}
    </Card>
  )
}

/** Open at every stage: Welcome, More and Health Connect all link here. */
export default function TermsRoute(): ReactNode {
  const { t } = useTranslation('terms')
  return (
    <Screen back title={t('title')}>
      {Object.entries(LEGAL_TEXTS).map(([name, text]) => <LegalCard key={name} text={text} />)}
      <Text variant="note" color="secondary" centered>{t('version', { version: TERMS_VERSION })}</Text>
    </Screen>
  )
}
