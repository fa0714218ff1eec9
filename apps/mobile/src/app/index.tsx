import type { ReactNode } from 'react'
import { Redirect } from 'expo-router'
import { useStage } from '@/hooks/use-stage'

export default function StartRoute(): ReactNode {
  return <Redirect href={`/${useStage()}`} />
}
