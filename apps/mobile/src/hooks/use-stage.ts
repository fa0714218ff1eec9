import { useSession } from '@/stores/session-store'

/** How far the resident has come, named after the screen at which that stage starts. */
export function useStage(): 'welcome' | 'permissions' | 'home' {
  return useSession(({ account, permissionsPending }) => {
    if (!account)
      return 'welcome'
    return permissionsPending ? 'permissions' : 'home'
  })
}
