import type { Resident } from '@health-points/rules/api/register'
import type { ReactNode } from 'react'
import type { TypedProfile } from '@/components/onboarding/profile-form'
import { MAX_GROUPS } from '@health-points/rules/profile'
import { useState } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { JoinCodeFields, ProfileFields } from '@/components/onboarding/profile-fields'
import { useProfileForm } from '@/components/onboarding/profile-form'
import { Button } from '@/components/ui/button'
import { Checkbox } from '@/components/ui/choice'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useChangeProfile } from '@/hooks/queries/use-me'

function typedFrom({ nickname, birthYear, sex }: Resident): Partial<TypedProfile> {
  return { nickname, birthYear: String(birthYear), sex }
}

/** A question that a save waits for. `dialog` goes to its `ConfirmDialog`. */
function useQuestion() {
  const [waiting, setWaiting] = useState<{ resolve: (agreed: boolean) => void }>()
  function answer(agreed: boolean): void {
    waiting?.resolve(agreed)
    setWaiting(undefined)
  }
  return {
    ask: () => new Promise<boolean>(resolve => setWaiting({ resolve })),
    dialog: { open: waiting !== undefined, onConfirm: () => answer(true), onCancel: () => answer(false) },
  }
}

export function ProfileEditor({ resident }: { resident: Resident }): ReactNode {
  const { t } = useTranslation(['more', 'common'])
  const { company, groups } = resident
  const change = useChangeProfile()
  const replacingCompany = useQuestion()
  const [leaving, setLeaving] = useState<string[]>([])
  const leaveGroupIds = groups.map(group => group.id).filter(id => leaving.includes(id))
  const leavesCompany = company !== null && leaving.includes(company.id)

  const { form, submit } = useProfileForm(async (profile) => {
    if (company && !leavesCompany && profile.companyCode && !await replacingCompany.ask())
      return
    const companyCode = profile.companyCode ?? (leavesCompany ? null : undefined)
    const saved = await change.mutateAsync({ ...profile, leaveGroupIds, companyCode })
    setLeaving([])
    form.reset({ ...form.formState.defaultValues, ...typedFrom(saved) })
  }, typedFrom(resident))
  const { control } = form
  const { errors, isDirty, isSubmitting } = useFormState({ control })
  const edited = isDirty || leaving.length > 0

  // A box that holds a code stays in view, even when ticking a group again has taken its place.
  const boxesInUse = useWatch({ control, name: 'groupCodes' }).findLastIndex(Boolean) + 1
  const freeSlots = MAX_GROUPS - groups.length + leaveGroupIds.length
  const memberships = [
    ...company ? [{ id: company.id, label: t('profile.company', { name: company.name }) }] : [],
    ...groups.map(({ id, name }) => ({ id, label: t('profile.group', { name }) })),
  ]

  return (
    <>
      <ProfileFields control={control} />
      <JoinCodeFields control={control} groupSlots={Math.max(freeSlots, boxesInUse)}>
        {memberships.length > 0 && <Text>{t('profile.joined')}</Text>}
        {memberships.map(({ id, label }) => (
          <Checkbox
            key={id}
            label={label}
            checked={!leaving.includes(id)}
            onChange={stays => setLeaving(stays ? leaving.filter(other => other !== id) : [...leaving, id])}
          />
        ))}
      </JoinCodeFields>
      {errors.root?.message !== undefined && <Notice tone="danger" message={errors.root.message} />}
      {change.isSuccess && !edited && <Notice tone="success" message={t('profile.saved')} />}
      <Button label={t('common:save')} busy={isSubmitting} onPress={submit} />
      <ConfirmDialog
        {...replacingCompany.dialog}
        title={t('profile.replaceCompany.title')}
        message={t('profile.replaceCompany.message', { name: company?.name ?? '' })}
        confirmLabel={t('profile.replaceCompany.confirm')}
      />
      <LeaveGuard when={edited} />
    </>
  )
}
