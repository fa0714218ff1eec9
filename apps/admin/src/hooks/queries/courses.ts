import type { ManagedCourse } from '@health-points/rules/api/courses'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query'
import { fetchCourse, fetchCourses, uploadStopPhoto } from '@/api/courses'

const PHOTO_UPLOAD = ['stop-photo']

export function useCourses(): UseQueryResult<ManagedCourse[]> {
  return useQuery({ queryKey: ['courses'], queryFn: fetchCourses })
}

export function useCourse(id: string): UseQueryResult<ManagedCourse> {
  return useQuery({ queryKey: ['courses', id], queryFn: () => fetchCourse(id) })
}

export function useUploadStopPhoto(onUploaded: (photoKey: string) => void): UseMutationResult<string, Error, File> {
  return useMutation({
    mutationKey: PHOTO_UPLOAD,
    mutationFn: uploadStopPhoto,
    onSuccess: photoKey => onUploaded(photoKey),
  })
}

export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: PHOTO_UPLOAD }) > 0
}
