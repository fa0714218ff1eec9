export { TabStack as default } from '@/components/navigation/screen-stack'

export const unstable_settings = { anchor: 'index' }
