import type { Language } from '@health-points/rules/problems'
import type { ReactNode } from 'react'
import { NativeSelect } from '@mantine/core'
import { useTranslation } from 'react-i18next'
import { chooseLanguage, currentLanguage } from '@/i18n/i18n'

const LANGUAGES = [{ value: 'ja', label: '日本語' }, { value: 'en', label: 'English' }]

export function LanguageSwitch(): ReactNode {
  const { t } = useTranslation()
  return (
    <NativeSelect
      aria-label={t('common.language')}
      data={LANGUAGES}
      value={currentLanguage()}
      onChange={event => chooseLanguage(event.target.value as Language)}
    />
  )
}
