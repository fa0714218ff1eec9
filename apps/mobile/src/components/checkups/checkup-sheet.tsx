import type { BottomSheetMethods } from '@expo/ui/community/bottom-sheet'
import type { Checkup } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { CHECKUP_MEASURE_NAMES, CHECKUP_MEASURES } from '@health-points/rules/checkups'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { checkupPhotoSource } from '@/api/checkups'
import { failureText } from '@/api/failure-text'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Fact } from '@/components/ui/fact'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { useWithdrawCheckup } from '@/hooks/queries/use-checkups'
import { useFormat } from '@/i18n/use-format'
import { CheckupStatus } from './checkup-status'
import { SheetPhoto } from './sheet-photo'

function Withdrawal({ checkup }: { checkup: Checkup }): ReactNode {
  const { t } = useTranslation('checkups', { keyPrefix: 'withdraw' })
  const { mutate, isPending, error } = useWithdrawCheckup(checkup.id)
  const [asking, setAsking] = useState(false)
  const confirm = (): void => {
    setAsking(false)
    mutate()
  }
  return (
    <>
      {error && <Notice tone="danger" message={failureText(error)} />}
      {checkup.status === 'pending' && (
        <Button variant="outlined" label={t('open')} busy={isPending} onPress={() => setAsking(true)} />
      )}
      <ConfirmDialog
        destructive
        open={asking}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}

interface CheckupSheetProps {
  checkup: Checkup
  /** It has left the list, so the sheet closes itself. */
  isWithdrawn: boolean
  onClose: () => void
}

export function CheckupSheet({ checkup, isWithdrawn, onClose }: CheckupSheetProps): ReactNode {
  const { t } = useTranslation('checkups')
  const format = useFormat()
  const sheetRef = useRef<BottomSheetMethods>(null)
  useEffect(() => {
    if (isWithdrawn)
      sheetRef.current?.close()
  }, [isWithdrawn])
  return (
    <Sheet ref={sheetRef} title={format.fullDay(checkup.date)} onClose={onClose}>
      <CheckupStatus checkup={checkup} />
      <Fact label={t('venue')} value={checkup.venue} />
      {CHECKUP_MEASURE_NAMES.map((name) => {
        const { unit, decimals } = CHECKUP_MEASURES[name]
        const value = checkup.results[name]
        if (value === undefined)
          return null
        return <Fact key={name} label={t(`results.${name}`)} value={`${format.number(value, decimals)} ${unit}`} />
      })}
      {checkup.hasPhoto && <SheetPhoto source={checkupPhotoSource(checkup.id)} />}
      <Withdrawal checkup={checkup} />
    </Sheet>
  )
}
