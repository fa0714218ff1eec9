import type { ReactNode } from 'react'
import { dayOf } from '@health-points/rules/days'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useNotices } from '@/hooks/queries/use-notices'
import { useFormat } from '@/i18n/use-format'
import { useColors } from '@/theme/colors'
import { radius, space } from '@/theme/scales'

function Item({ title, text }: { title: string, text?: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="note" bold color="warning">{title}</Text>
      {Boolean(text) && <Text variant="note">{text}</Text>}
    </View>
  )
}

/** The city's notice and the resident's cancelled events, in one box for Home. Usually there is nothing to show. */
export function CityNotices(): ReactNode {
  const { t } = useTranslation('notices')
  const format = useFormat()
  const colors = useColors()
  const { notice, cancelledEvents } = useNotices()
  if (!notice && cancelledEvents.length === 0)
    return null
  const box = { paddingVertical: space.md, paddingHorizontal: space.lg, borderRadius: radius.card }
  return (
    <Column gap="md" style={[box, { backgroundColor: colors.warningTint }]}>
      {notice && <Item title={t('fromCity')} text={notice.text} />}
      {cancelledEvents.map(({ id, title, startsAt, cancellation }) => {
        const day = format.day(dayOf(Date.parse(startsAt)))
        return <Item key={id} title={t('eventCancelled', { title, day })} text={cancellation?.reason} />
      })}
    </Column>
  )
}
