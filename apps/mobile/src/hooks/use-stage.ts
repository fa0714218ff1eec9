import { router } from 'expo-router'
import { useSession } from '@/stores/session-store'

const FIRST_SCREENS = { welcome: '/welcome', permissions: '/permissions', home: '/' } as const

/** How far the resident has come, named after the screen at which that stage starts. */
export function useStage(): keyof typeof FIRST_SCREENS {
  return useSession(({ account, permissionsPending }) => {
    if (!account)
      return 'welcome'
    return permissionsPending ? 'permissions' : 'home'
  })
}

/** Returns the call that opens the stage's first screen. The router ignores a call for another stage's. */
export function useStartOver(): () => void {
  const stage = useStage()
  return () => router.replace(FIRST_SCREENS[stage])
}
