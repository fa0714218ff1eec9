import { notifications } from '@mantine/notifications'
import { i18n } from '@/i18n/i18n'

export function notifyDone(message: string = i18n.t('common.saved')): void {
  notifications.show({ message, color: 'green', withCloseButton: false, withBorder: true })
}
