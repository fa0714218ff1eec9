import type { Checkup } from '@health-points/rules/api/checkups'
import type { ReactNode } from 'react'
import { CHECKUP_MEASURE_NAMES, CHECKUP_MEASURES } from '@health-points/rules/checkups'
import { useTranslation } from 'react-i18next'
import { checkupPhotoSource } from '@/api/checkups'
import { Fact } from '@/components/ui/fact'
import { Sheet } from '@/components/ui/sheet'
import { useFormat } from '@/i18n/use-format'
import { CheckupStatus } from './checkup-status'
import { SheetPhoto } from './sheet-photo'

export function CheckupSheet({ checkup, onClose }: { checkup: Checkup, onClose: () => void }): ReactNode {
  const { t } = useTranslation('checkups')
  const format = useFormat()
  return (
    <Sheet title={format.fullDay(checkup.date)} onClose={onClose}>
      <CheckupStatus checkup={checkup} />
      <Fact label={t('venue')} value={checkup.venue} />
      {CHECKUP_MEASURE_NAMES.map((name) => {
        const { unit, decimals } = CHECKUP_MEASURES[name]
        const value = checkup.results[name]
        return value !== undefined && <Fact key={name} label={t(`results.${name}`)} value={`${format.number(value, decimals)} ${unit}`} />
      })}
      {checkup.hasPhoto && <SheetPhoto source={checkupPhotoSource(checkup.id)} />}
    </Sheet>
  )
}
