import type { Redemption } from '@health-points/rules/api/redemptions'
import type { ReactNode } from 'react'
import { groupCode } from '@health-points/rules/codes'
import { setStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { LargeCode } from '@/components/ui/large-code'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { env } from '@/config/env'
import { useFormat } from '@/i18n/use-format'
import { radius } from '@/theme/scales'
import { useLocalAppName, useOutcome } from './transfer-words'

const QR_SIZE = 210
/** Four of the code's 21 modules, the margin that scanners need. */
const QUIET_ZONE = 40

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', borderRadius: radius.field, overflow: 'hidden' },
})

/** The other app is usually on this same phone, whose camera cannot see its own screen. */
function HandOver({ linkCode }: { linkCode: string }): ReactNode {
  const { t } = useTranslation('points', { keyPrefix: 'code' })
  const app = useLocalAppName()
  const [result, setResult] = useState<'copied' | 'notCopied' | 'notOpened'>()
  const { url } = env.localPointApp

  async function copy(): Promise<void> {
    const copied = await setStringAsync(linkCode).catch(() => false)
    setResult(copied ? 'copied' : 'notCopied')
  }

  return (
    <>
      <Button icon="copy-outline" label={t('copy')} onPress={() => void copy()} />
      {result && <Notice tone={result === 'copied' ? 'success' : 'danger'} message={t(result, { app })} />}
      {url !== undefined && (
        <Button
          variant="outlined"
          icon="open-outline"
          label={t('openApp', { app })}
          onPress={() => void Linking.openURL(url).catch(() => setResult('notOpened'))}
        />
      )}
    </>
  )
}

export function LinkCodeCard(code: Redemption): ReactNode {
  const { linkCode, points, expiresAt } = code
  const { t } = useTranslation('points')
  const format = useFormat()
  const app = useLocalAppName()
  const { state, label, icon, tone } = useOutcome(code)
  const advice = t(`code.advice.${state}`, { app })
  const amount = t('amount', { amount: format.number(points) })
  if (state !== 'issued') {
    return (
      <Card>
        <Text variant="heading" centered>{amount}</Text>
        <Notice tone={tone} icon={icon} title={label} message={advice} />
        <Text variant="note" color="secondary" centered>{t('code.was', { code: groupCode(linkCode) })}</Text>
      </Card>
    )
  }
  return (
    <Card>
      <Text variant="heading" centered color="accent">{amount}</Text>
      <LargeCode code={linkCode} />
      <Text bold centered>{t('code.until', { when: format.dayAndTime(expiresAt) })}</Text>
      <HandOver linkCode={linkCode} />
      <Text variant="note">{advice}</Text>
      <View accessible role="img" aria-label={t('code.qr')} style={styles.qr}>
        {/* Black on white in both themes: many scanners cannot read an inverted code. */}
        <QRCode value={linkCode} size={QR_SIZE} quietZone={QUIET_ZONE} color="black" backgroundColor="white" />
      </View>
    </Card>
  )
}
