import type { Period } from '@health-points/rules/api/common'
import type { Weighing } from '@health-points/rules/calories'
import type { Day } from '@health-points/rules/days'
import type { StepDay } from '@health-points/rules/steps'
import type { VitalReading, VitalType } from '@health-points/rules/vitals'
import type { UseQueryResult } from '@tanstack/react-query'
import type { DayLog } from '@/lib/records/day-log'
import type { Entry } from '@/lib/records/entry'
import type { Refusal } from '@/lib/records/record-reads'
import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { records } from '@/api/phone'
import { recordsClient } from '@/lib/query-client'
import { readLeftBehind } from '@/lib/records/record-reads'
import { database } from '@/lib/storage'

function useRecords<Data>(queryKey: unknown[], queryFn: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn }, recordsClient)
}

function dayLogQuery(day: Day): { queryKey: unknown[], queryFn: () => Promise<DayLog> } {
  return { queryKey: ['day', day], queryFn: () => records.dayLog(day) }
}

/** Never rejects. A read that fails is tried again by the screen, which can say so. */
export function preloadDayLog(day: Day): Promise<void> {
  return recordsClient.prefetchQuery(dayLogQuery(day))
}

/** Home and Records both show it. The hidden one catches up when it is opened, which halves the work of a save. */
export function useDayLog(day: Day): UseQueryResult<DayLog> {
  return useQuery({ ...dayLogQuery(day), subscribed: useIsFocused() }, recordsClient)
}

/** Whether every record from that day on is on the phone; with no day, all of them. Undefined until that is known. */
export function useHasArrived(from?: Day): boolean | undefined {
  return useRecords(['arrived', from], () => records.hasArrived(from)).data
}

export function useStepDays(period: Period): UseQueryResult<StepDay[]> {
  return useRecords(['steps', period], () => records.stepDays(period))
}

export function useVitals(type: VitalType, period: Period): UseQueryResult<VitalReading[]> {
  return useRecords(['vitals', type, period], () => records.vitals(type, period))
}

export function useWeighings(period: Period): UseQueryResult<Weighing[]> {
  return useRecords(['weighings', period], () => records.weighings(period))
}

export function useRefusals(): UseQueryResult<Refusal[]> {
  return useRecords(['refusals'], records.refusals)
}

export function useLeftBehind(owner: string | undefined): UseQueryResult<Entry[]> {
  return useRecords(['left-behind', owner], async () => owner ? readLeftBehind(database, owner) : [])
}
