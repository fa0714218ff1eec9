export { ReminderSettings as default } from '@/components/sync/reminder-settings'
