import { MutationCache, QueryClient } from '@tanstack/react-query'

export const queryClient: QueryClient = new QueryClient({
  // One page is open at a time, so any change reloads what is on screen and no feature tracks what it affects.
  // A refusal reloads nothing: that could remove the row or form that is showing its message.
  mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
  defaultOptions: {
    // Nothing outlives its page: an editor never opens on old values, and health data does not linger.
    queries: { gcTime: 0, retry: false, networkMode: 'always' },
    mutations: { gcTime: 0, networkMode: 'always' },
  },
})
