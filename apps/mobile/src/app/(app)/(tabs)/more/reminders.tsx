export { ReminderSettings as default } from '@/components/more/reminder-settings'
