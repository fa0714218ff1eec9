import type { OfficerSignInBody, OfficerSignInReply } from '@health-points/rules/api/officers'
import type { UseMutationResult } from '@tanstack/react-query'
import { useMutation } from '@tanstack/react-query'
import { signIn } from '@/api/officers'
import { useSignInStore } from '@/stores/sign-in'

export function useSignIn(): UseMutationResult<OfficerSignInReply, Error, OfficerSignInBody> {
  return useMutation({ mutationFn: signIn, onSuccess: officer => useSignInStore.setState({ officer, expired: false }) })
}
