import type { TeamKind, TeamNameBody, TeamsReply } from '@health-points/rules/api/teams'
import type { UseMutationResult } from '@tanstack/react-query'
import type { PagedQuery } from '../use-paged-query'
import { useMutation } from '@tanstack/react-query'
import { createTeam, fetchTeams, renameTeam } from '@/api/teams'
import { notifyDone } from '@/lib/notify'
import { usePagedQuery } from '../use-paged-query'

export function useTeams(kind: TeamKind): PagedQuery<TeamsReply> {
  return usePagedQuery(['teams', kind], cursor => fetchTeams(kind, cursor))
}

/** Renames the team with this id, or creates one when there is none. */
export function useSaveTeam(kind: TeamKind, id?: string): UseMutationResult<unknown, Error, TeamNameBody> {
  return useMutation({
    mutationFn: (body): Promise<unknown> => id ? renameTeam(id, body) : createTeam({ kind, ...body }),
    onSuccess: () => notifyDone(),
  })
}
