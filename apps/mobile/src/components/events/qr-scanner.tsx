import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera'
import type { ReactNode } from 'react'
import { isEventQr, NOT_THIS_EVENTS_QR } from '@health-points/rules/events'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { prepareQrReader } from '@/components/camera/qr-reader'
import { Viewfinder } from '@/components/camera/viewfinder'
import { FieldError } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { useLanguage } from '@/i18n/language'

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] }

prepareQrReader()

/** Reports the first check-in code that it sees, once: the camera sees the same code many times a second. */
export function QrScanner({ onScanned }: { onScanned: (text: string) => void }): ReactNode {
  const { t } = useTranslation('events')
  const language = useLanguage()
  const reportedRef = useRef(false)
  const [sawOtherCode, setSawOtherCode] = useState(false)

  function see({ data }: BarcodeScanningResult): void {
    if (!isEventQr(data)) {
      setSawOtherCode(true)
    }
    else if (!reportedRef.current) {
      reportedRef.current = true
      onScanned(data)
    }
  }

  return (
    <>
      <Text>{t('checkIn.aim')}</Text>
      <Viewfinder
        label={t('checkIn.viewfinder')}
        aspectRatio={4 / 3}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={see}
      />
      <FieldError message={sawOtherCode ? NOT_THIS_EVENTS_QR.text[language] : undefined} />
    </>
  )
}
