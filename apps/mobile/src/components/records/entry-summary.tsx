import type { ReactNode } from 'react'
import type { Entry } from '@/lib/records/entry'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { describeEntry } from './describe-entry'

export function EntrySummary({ entry }: { entry: Entry }): ReactNode {
  const { heading, values } = describeEntry(entry)
  return (
    <View accessible>
      <Text variant="note">{heading}</Text>
      <Text bold>{values}</Text>
    </View>
  )
}
