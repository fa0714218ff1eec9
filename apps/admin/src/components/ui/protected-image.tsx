import type { ImageProps } from '@mantine/core'
import type { ReactNode } from 'react'
import { Image } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { fetchPicture } from '@/api/files'
import { QueryView } from './query-view'

/** A picture that only a signed-in officer may fetch. */
export function ProtectedImage({ url, alt, ...image }: ImageProps & { url: string, alt: string }): ReactNode {
  const picture = useQuery({ queryKey: ['picture', url], queryFn: () => fetchPicture(url), staleTime: 'static' })
  return <QueryView query={picture}>{source => <Image src={source} alt={alt} fit="contain" {...image} />}</QueryView>
}
