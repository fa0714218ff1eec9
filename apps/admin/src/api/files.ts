import { send } from './client'

/** Saves an export under the name that the service gives it. A plain link could not carry the officer's token. */
export async function downloadFile(url: string, params?: object): Promise<void> {
  const { data, headers } = await send<Blob>({ url, params, responseType: 'blob', timeout: 0 })
  const link = document.createElement('a')
  link.href = URL.createObjectURL(data)
  link.download = /filename="(.+?)"/.exec(String(headers['content-disposition']))?.[1] ?? ''
  link.click()
  URL.revokeObjectURL(link.href)
}

export function readAsDataUrl(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result))
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(file)
  })
}

/** A picture as a `data:` address, which needs no releasing afterwards. */
export async function fetchPicture(url: string): Promise<string> {
  return readAsDataUrl((await send<Blob>({ url, responseType: 'blob' })).data)
}
