export { StepSourceStatus as default } from '@/components/steps/step-source-status'
