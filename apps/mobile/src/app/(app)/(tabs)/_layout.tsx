export { AppTabs as default } from '@/components/navigation/app-tabs'
