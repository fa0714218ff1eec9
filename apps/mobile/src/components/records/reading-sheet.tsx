import type { Measurement, Slip } from '@health-points/rules/slips'
import type { VitalReading } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { ReadingForm } from './reading-fields'
import type { SheetHandle } from '@/components/ui/sheet'
import type { ReadingDraft } from '@/lib/readings/reading-form'
import { dayOf, timeOf } from '@health-points/rules/days'
import { comparedPeriod, likelySlip } from '@health-points/rules/slips'
import { VITALS } from '@health-points/rules/vitals'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useEffect, useRef, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { records } from '@/api/phone'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useNow } from '@/hooks/use-now'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { useToday } from '@/hooks/use-today'
import { useLanguage } from '@/i18n/language'
import { useFormat } from '@/i18n/use-format'
import { clock } from '@/lib/clock'
import { feelSuccess } from '@/lib/haptics'
import { afterTyping, afterWaiting, openingText, readingSchema } from '@/lib/readings/reading-form'
import { spellValues } from '@/lib/readings/summary'
import { ReadingFields } from './reading-fields'

interface ReadingSheetProps {
  draft: ReadingDraft
  onClose: () => void
  onSaved?: (id: string) => void
}

interface Doubt extends Slip {
  entered: Measurement
}

/** The form, and its draft as it stands now. The time box shows the draft's time until the resident types there. */
function useReadingForm(opened: ReadingDraft): { form: ReadingForm, draft: ReadingDraft } {
  const [typedInto, setTypedInto] = useState(opened)
  const draft = afterWaiting(typedInto, useNow())
  const form = useSchemaForm(readingSchema(draft, clock.now), openingText(opened))
  const { resetField, subscribe } = form

  useEffect(() => subscribe({
    formState: { values: true },
    callback({ type, name }) {
      if (type === 'change' && name)
        setTypedInto(before => afterTyping(before, name, clock.now()))
    },
  }), [subscribe])

  const clockTime = draft.followsClock ? timeOf(draft.atMs) : null
  useEffect(() => {
    if (clockTime)
      resetField('time', { defaultValue: clockTime })
  }, [clockTime, resetField])

  return { form, draft }
}

function SlipQuestion({ doubt, ...answers }: { doubt: Doubt, onConfirm: () => void, onCancel: () => void }): ReactNode {
  const { t } = useTranslation('readings', { keyPrefix: 'slip' })
  const language = useLanguage()
  const format = useFormat()
  const { entered, farFrom } = doubt
  const reason = farFrom
    ? t('changed', { day: format.day(dayOf(Date.parse(farFrom.measuredAt))), values: spellValues(farFrom, language) })
    : t('large')
  return (
    <ConfirmDialog
      open
      title={t('title')}
      message={`${VITALS[entered.type].name[language]} ${spellValues(entered, language)}\n\n${reason}`}
      confirmLabel={t('confirm')}
      cancelLabel={t('correct')}
      {...answers}
    />
  )
}

function DeleteReading({ reading, onDeleted }: { reading: VitalReading, onDeleted: () => void }): ReactNode {
  const { t } = useTranslation('readings')
  const language = useLanguage()
  const format = useFormat()
  const [asking, setAsking] = useState(false)
  const deletion = useMutation({ mutationFn: () => records.deleteVital(reading.id), onSuccess: onDeleted })
  return (
    <>
      {deletion.isError && <Notice tone="danger" message={t('saveFailed')} />}
      <Button variant="danger" icon="trash-outline" label={t('remove.button')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        open={asking}
        title={t('remove.title')}
        message={`${format.dayAndTime(reading.measuredAt)}\n${spellValues(reading, language)}`}
        confirmLabel={t('remove.confirm')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false)
          deletion.mutate()
        }}
      />
    </>
  )
}

export function ReadingSheet({ draft: opened, onClose, onSaved }: ReadingSheetProps): ReactNode {
  const { t } = useTranslation(['readings', 'common'])
  const language = useLanguage()
  const format = useFormat()
  const today = useToday()
  const { form, draft: { type, saved, atMs } } = useReadingForm(opened)
  const { isDirty } = useFormState({ control: form.control })
  const sheetRef = useRef<SheetHandle>(null)
  const close = (): void => sheetRef.current?.close()
  // Made once, so that a second press of Save rewrites the reading and never adds another.
  const [id] = useState(() => saved?.id ?? randomUUID())
  const [doubt, setDoubt] = useState<Doubt | null>(null)
  const [failed, setFailed] = useState(false)
  const showFailure = (): void => setFailed(true)

  async function save(entered: Measurement): Promise<void> {
    setDoubt(null)
    await records.saveVital({ id, ...entered })
    feelSuccess()
    onSaved?.(id)
    close()
  }

  async function saveOrAsk(entered: Measurement): Promise<void> {
    setFailed(false)
    const nearby = await records.vitals(type, comparedPeriod(entered))
    const slip = likelySlip(entered, nearby.filter(other => other.id !== id), saved)
    if (slip)
      setDoubt({ ...slip, entered })
    else
      await save(entered)
  }

  const submit = form.handleSubmit(({ time, ...values }) =>
    saveOrAsk({ type, ...values, measuredAt: new Date(time).toISOString() }).catch(showFailure))
  const onSubmit = (): void => void submit()

  const day = dayOf(atMs)
  return (
    <Sheet
      ref={sheetRef}
      title={t(saved ? 'edit' : 'add', { name: VITALS[type].name[language].toLowerCase() })}
      dirty={isDirty}
      footer={<Button label={t('common:save')} onPress={onSubmit} />}
      onClose={onClose}
    >
      {failed && <Notice tone="danger" message={t('saveFailed')} />}
      {day !== today && <Text bold color="accent">{t('onDay', { day: format.day(day) })}</Text>}
      <ReadingFields form={form} type={type} autoFocus={!saved} onSubmit={onSubmit} />
      {saved && <DeleteReading reading={saved} onDeleted={close} />}
      {doubt && (
        <SlipQuestion
          doubt={doubt}
          onConfirm={() => void save(doubt.entered).catch(showFailure)}
          onCancel={() => setDoubt(null)}
        />
      )}
    </Sheet>
  )
}
