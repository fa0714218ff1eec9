import type { BottomSheetMethods } from '@expo/ui/community/bottom-sheet'
import type { VitalReading } from '@health-points/rules/vitals'
import type { ReactNode } from 'react'
import type { ParsedReading, ReadingDraft } from '@/lib/readings/reading-form'
import { dayOf } from '@health-points/rules/days'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { records } from '@/api/phone'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { dismissSheet } from '@/components/ui/dismiss-sheet'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { recordsReloaded } from '@/hooks/queries/use-records'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { useFormat } from '@/i18n/use-format'
import { feelSuccess } from '@/lib/haptics'
import { measuredAt, openingText, READING_FORMS } from '@/lib/readings/reading-form'
import { describeVital } from './describe-entry'
import { ReadingFields } from './reading-fields'

interface ReadingSheetProps {
  draft: ReadingDraft
  onClose: () => void
}

function DeleteReading({ reading, onDeleted }: { reading: VitalReading, onDeleted: () => void }): ReactNode {
  const { t } = useTranslation('records')
  const format = useFormat()
  const [asking, setAsking] = useState(false)
  const deletion = useMutation({ mutationFn: () => records.deleteVital(reading.id), onSuccess: onDeleted })
  return (
    <>
      {deletion.isError && <Notice tone="danger" message={t('saveFailed')} />}
      <Button variant="danger" icon="trash-outline" label={t('readings.remove')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        open={asking}
        title={t('readings.removeTitle')}
        message={`${format.dayAndTime(reading.measuredAt)}\n${describeVital(reading)}`}
        confirmLabel={t('readings.removeConfirm')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false)
          deletion.mutate()
        }}
      />
    </>
  )
}

export function ReadingSheet({ draft, onClose }: ReadingSheetProps): ReactNode {
  const { t } = useTranslation(['records', 'common'])
  const format = useFormat()
  const { type, saved } = draft
  const sheetRef = useRef<BottomSheetMethods>(null)
  const close = (): void => dismissSheet(() => sheetRef.current?.close())
  // Made once, so that a second press of Save rewrites the reading and never adds another.
  const [id] = useState(() => saved?.id ?? randomUUID())
  const { schema } = READING_FORMS[type]
  const form = useSchemaForm(schema, openingText(draft))
  const { isDirty } = useFormState({ control: form.control })
  const [failed, setFailed] = useState(false)

  async function save({ time, ...values }: ParsedReading): Promise<void> {
    setFailed(false)
    try {
      await records.saveVital({ id, type, ...values, measuredAt: measuredAt(draft, time) })
      // The form goes in the same frame as its row comes.
      await recordsReloaded()
      feelSuccess()
      close()
    }
    catch {
      setFailed(true)
    }
  }

  // `handleSubmit` redraws every box before the write can start, so it is left to show what is wrong.
  function submit(): void {
    const { data } = schema.safeParse(form.getValues())
    void (data ? save(data) : form.handleSubmit(save)())
  }

  return (
    <Sheet ref={sheetRef} title={t(`readings.${saved ? 'edit' : 'add'}.${type}`)} dirty={isDirty} onClose={onClose}>
      <Text bold color="secondary">{format.day(dayOf(draft.atMs))}</Text>
      <ReadingFields form={form} type={type} autoFocus={!saved} onSubmit={submit} />
      {failed && <Notice tone="danger" message={t('saveFailed')} />}
      <Button label={t('common:save')} onPress={submit} />
      {saved && <DeleteReading reading={saved} onDeleted={close} />}
    </Sheet>
  )
}
