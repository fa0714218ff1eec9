export { StepSourceStatus as default } from '@/components/sync/step-source-status'
