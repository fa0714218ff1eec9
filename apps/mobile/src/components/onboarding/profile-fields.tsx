import type { ReactNode } from 'react'
import type { ProfileForm } from './profile-form'
import { MAX_GROUPS, sexSchema } from '@health-points/rules/profile'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { RadioGroup } from '@/components/ui/choice'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'

type Bound = Pick<ProfileForm, 'control'>

export function ProfileFields({ control }: Bound): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'profile' })
  const { field: sex } = useController({ control, name: 'sex' })
  const sexes = [...sexSchema.options, null].map(value => ({ value, label: t(`sexes.${value ?? 'none'}`) }))
  return (
    <Card>
      <Column gap="xl">
        <TextField control={control} name="nickname" label={t('nickname')} hint={t('nicknameHint')} />
        {/* The full keyboard, because many know their birth year only by its era. */}
        <TextField
          control={control}
          name="birthYear"
          label={t('birthYear')}
          hint={t('birthYearHint')}
          autoCorrect={false}
        />
        <RadioGroup optional label={t('sex')} options={sexes} value={sex.value} onChange={sex.onChange} />
      </Column>
    </Card>
  )
}

interface JoinCodeFieldsProps extends Bound {
  /** How many more groups can be joined. */
  groupSlots?: number
  /** Shown above the boxes, for what has been joined already. */
  children?: ReactNode
}

export function JoinCodeFields({ control, groupSlots = MAX_GROUPS, children }: JoinCodeFieldsProps): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'profile' })
  const typed = useWatch({ control, name: 'groupCodes' })
  // One empty box follows the last one in use.
  const boxes = [...typed.keys()].filter(box => box < groupSlots && (box === 0 || typed.slice(box - 1).some(Boolean)))
  return (
    <Card title={t('teams')}>
      <Text variant="note" color="secondary">{t('teamsHint')}</Text>
      {children}
      <TextField optional control={control} name="companyCode" label={t('companyCode')} keypad="code" />
      {boxes.map(box => (
        <TextField
          optional
          key={box}
          control={control}
          name={`groupCodes.${box}`}
          label={t('groupCode', { number: box + 1 })}
          keypad="code"
        />
      ))}
    </Card>
  )
}
