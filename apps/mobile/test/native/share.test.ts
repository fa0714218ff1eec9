import { beforeEach, expect, it, jest } from '@jest/globals'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { discardSharedFiles, shareCsv } from '@/lib/share'

const mockFiles = new Map<string, Uint8Array>()

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`
    }

    files = () => [...mockFiles.keys()].filter(uri => uri.startsWith(this.uri))
    create = () => mockFiles.set(this.uri, new Uint8Array())
    write = (bytes: Uint8Array) => mockFiles.set(this.uri, bytes)
    delete = () => this.files().forEach(uri => mockFiles.delete(uri))
    get exists() {
      return this.files().length > 0
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } }
})

beforeEach(() => mockFiles.clear())

it('shares the file with its byte order mark, and deletes it once the chosen app can have read it', async () => {
  let received: number[] = []
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    received = [...mockFiles.get(uri)!]
  })
  await shareCsv('records.csv', '\uFEFFa')
  expect(received).toEqual([0xEF, 0xBB, 0xBF, 0x61])
  jest.advanceTimersByTime(1000)
  expect(mockFiles.size).toBe(Platform.OS === 'android' ? 1 : 0)
  jest.advanceTimersByTime(5 * 60_000)
  expect(mockFiles.size).toBe(0)
})

it('leaves no file when the share sheet fails, or the app is killed while it is open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity')).mockReturnValueOnce(new Promise(() => {}))
  await expect(shareCsv('records.csv', 'a')).rejects.toThrow('No activity')
  jest.runOnlyPendingTimers()
  expect(mockFiles.size).toBe(0)

  void shareCsv('records.csv', 'a')
  expect(mockFiles.size).toBe(1)
  discardSharedFiles()
  expect(mockFiles.size).toBe(0)
})
