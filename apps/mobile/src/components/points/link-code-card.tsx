import type { Redemption } from '@health-points/rules/api/redemptions'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { Card } from '@/components/ui/card'
import { LargeCode } from '@/components/ui/large-code'
import { Text } from '@/components/ui/text'
import { useFormat } from '@/i18n/use-format'
import { radius } from '@/theme/scales'

const QR_SIZE = 210
/** Four of the code's 21 modules, the margin that scanners need. */
const QUIET_ZONE = 40

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', borderRadius: radius.field, overflow: 'hidden' },
})

export function LinkCodeCard({ linkCode, points, expiresAt }: Redemption): ReactNode {
  const { t } = useTranslation('points')
  const format = useFormat()
  return (
    <Card>
      <Text variant="heading" centered color="accent">{t('amount', { amount: format.number(points) })}</Text>
      <LargeCode code={linkCode} />
      <View accessible role="img" aria-label={t('code.qr')} style={styles.qr}>
        {/* Black on white in both themes: many scanners cannot read an inverted code. */}
        <QRCode value={linkCode} size={QR_SIZE} quietZone={QUIET_ZONE} color="black" backgroundColor="white" />
      </View>
      <Text bold centered>{t('code.until', { when: format.dayAndTime(expiresAt) })}</Text>
    </Card>
  )
}
