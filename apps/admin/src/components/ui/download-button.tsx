import type { ButtonProps } from '@mantine/core'
import type { ReactNode } from 'react'
import { Button } from '@mantine/core'
import { notifications } from '@mantine/notifications'
import { useMutation } from '@tanstack/react-query'
import { messageOf } from '@/api/client'
import { downloadFile } from '@/api/files'

export function DownloadButton({ url, params, ...button }: ButtonProps & { url: string, params?: object }): ReactNode {
  const download = useMutation({
    mutationFn: () => downloadFile(url, params),
    onError: error => notifications.show({ message: messageOf(error), color: 'red', autoClose: 10_000, withCloseButton: false, withBorder: true }),
  })
  return <Button variant="default" {...button} loading={download.isPending} onClick={() => download.mutate()} />
}
