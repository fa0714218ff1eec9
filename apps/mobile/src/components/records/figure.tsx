import type { ReactNode } from 'react'
import type { ColorRole } from '@/theme/colors'
import { Text } from '@/components/ui/text'

interface FigureProps {
  value: string
  unit: string
  variant?: 'figure' | 'figureLarge' | 'figureHero'
  color?: ColorRole
}

/** A number and its smaller unit, in one text so that they share a baseline and are spoken together. */
export function Figure({ value, unit, variant = 'figure', color }: FigureProps): ReactNode {
  return (
    <Text variant={variant} color={color}>
      {value}
      <Text variant="note" bold color="secondary">{` ${unit}`}</Text>
    </Text>
  )
}
