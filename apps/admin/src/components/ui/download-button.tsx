import type { ButtonProps } from '@mantine/core'
import type { ReactNode } from 'react'
import { Button } from '@mantine/core'
import { useDownload } from '@/hooks/queries/reports'

export function DownloadButton({ url, params, ...button }: ButtonProps & { url: string, params?: object }): ReactNode {
  const download = useDownload(url)
  return <Button variant="default" {...button} loading={download.isPending} onClick={() => download.mutate(params)} />
}
