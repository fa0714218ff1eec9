import type { UseFormReturn } from 'react-hook-form'
import type { Profile } from '@/api/sign-in'
import { joinCodeSchema } from '@health-points/rules/codes'
import { refusing } from '@health-points/rules/problems'
import {
  IMPOSSIBLE_BIRTH_YEAR,
  isBornBy,
  MAX_GROUPS,
  nicknameSchema,
  sexSchema,
  typedBirthYear,
} from '@health-points/rules/profile'
import { optionalTyped } from '@health-points/rules/typed-input'
import { z } from 'zod'
import { failureText } from '@/api/failure-text'
import { useSchemaForm } from '@/hooks/use-schema-form'
import { clock } from '@/lib/clock'
import { ApiFailure } from '@/lib/http'

const typedProfileSchema = z.object({
  nickname: nicknameSchema,
  birthYear: typedBirthYear.refine(year => isBornBy(year, clock.now()), refusing(IMPOSSIBLE_BIRTH_YEAR)),
  sex: sexSchema.nullable(),
  companyCode: optionalTyped(joinCodeSchema),
  groupCodes: z.array(optionalTyped(joinCodeSchema)),
})
export type TypedProfile = z.input<typeof typedProfileSchema>
export type ProfileForm = UseFormReturn<TypedProfile, unknown, z.output<typeof typedProfileSchema>>

type Box = 'nickname' | 'birthYear' | 'companyCode' | `groupCodes.${number}`

const BLANK: TypedProfile = {
  nickname: '',
  birthYear: '',
  sex: null,
  companyCode: '',
  groupCodes: Array.from<string>({ length: MAX_GROUPS }).fill(''),
}

/** The service numbers the codes that it was sent, which skip the empty boxes. */
function boxOf(field: string | undefined, groupCodes: (string | undefined)[]): Box | undefined {
  if (field === 'nickname' || field === 'birthYear' || field === 'companyCode')
    return field
  const filledBoxes = groupCodes.flatMap((code, box) => code ? [box] : [])
  const box = filledBoxes.find((_, sent) => field === `groupCodes.${sent}`)
  return box === undefined ? undefined : `groupCodes.${box}`
}

/** For registration and profile edit. A refusal is shown at its field; any other failure is `errors.root`. */
export function useProfileForm(
  save: (profile: Profile) => Promise<unknown>,
  start?: Partial<TypedProfile>,
): { form: ProfileForm, submit: () => void } {
  const form = useSchemaForm(typedProfileSchema, { ...BLANK, ...start })
  const submit = form.handleSubmit(async ({ groupCodes, ...profile }) => {
    await save({ ...profile, groupCodes: groupCodes.filter(code => code !== undefined) }).catch((error: unknown) => {
      const box = boxOf(error instanceof ApiFailure ? error.field : undefined, groupCodes)
      form.setError(box ?? 'root', { message: failureText(error) }, { shouldFocus: true })
    })
  })
  return { form, submit: () => void submit() }
}
