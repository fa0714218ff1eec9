import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'

export function UnsentMark({ unsent }: { unsent: boolean }): ReactNode {
  const { t } = useTranslation('records')
  return unsent && <Badge icon="cloud-upload-outline" label={t('unsent')} />
}
