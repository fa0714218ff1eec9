import type { Redemption } from '@health-points/rules/api/redemptions'
import type { CodeState } from '@health-points/rules/redemptions'
import type { IconName } from '@/components/ui/icon'
import type { Tone } from '@/theme/colors'
import { dayOf } from '@health-points/rules/days'
import { codeStateAt } from '@health-points/rules/redemptions'
import { useTranslation } from 'react-i18next'
import { env } from '@/config/env'
import { useNow } from '@/hooks/use-now'
import { useLanguage } from '@/i18n/language'
import { useFormat } from '@/i18n/use-format'

interface Look {
  icon: IconName
  tone: Tone
}

const LOOKS: Record<CodeState, Look> = {
  issued: { icon: 'qr-code', tone: 'accent' },
  claimed: { icon: 'checkmark-circle', tone: 'success' },
  expired: { icon: 'arrow-undo', tone: 'warning' },
  unknown: { icon: 'help-circle', tone: 'warning' },
}

/** What has become of a transfer, in the same words wherever it is shown. */
export function useOutcome(code: Redemption): Look & { state: CodeState, label: string } {
  const { t } = useTranslation('points')
  const format = useFormat()
  const state = codeStateAt(code, useNow())
  const day = code.claimedAt ? format.shortDay(dayOf(Date.parse(code.claimedAt))) : ''
  return { ...LOOKS[state], state, label: t(`transfers.states.${state}`, { day }) }
}

/** The city's own name for its local point app, or a plain description. */
export function useLocalAppName(): string {
  const { t } = useTranslation('points')
  return env.localPointApp.name[useLanguage()] ?? t('localApp')
}
