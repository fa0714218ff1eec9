import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from './card'
import { Row } from './layout'
import { Text } from './text'

interface ListCardProps {
  title: string
  sentences: readonly string[]
  numbered?: boolean
}

const styles = StyleSheet.create({
  marker: { flexShrink: 0 },
  sentence: { flex: 1, minWidth: 0 },
})

/** A few sentences under a heading, as bullets or as steps. */
export function ListCard({ title, sentences, numbered }: ListCardProps): ReactNode {
  return (
    <Card title={title}>
      {sentences.map((sentence, index) => (
        <Row accessible key={sentence} align="flex-start">
          <Text bold color="accent" style={styles.marker}>{numbered ? `${index + 1}.` : '・'}</Text>
          <Text style={styles.sentence}>{sentence}</Text>
        </Row>
      ))}
    </Card>
  )
}
