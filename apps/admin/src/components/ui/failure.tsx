import type { ReactNode } from 'react'
import { Alert, Button } from '@mantine/core'
import { useTranslation } from 'react-i18next'

export function Failure({ message, onRetry }: { message: string, onRetry?: () => unknown }): ReactNode {
  const { t } = useTranslation()
  return (
    <Alert color="red">
      {message}
      {onRetry && (
        <Button
          variant="default"
          size="xs"
          ml="md"
          onClick={() => void onRetry()}
        >
          {t('common.retry')}
        </Button>
      )}
    </Alert>
  )
}
