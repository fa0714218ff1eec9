import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test'
import { rm } from 'node:fs/promises'
import { test as base, expect } from '@playwright/test'
import { emptyDataFolder } from '../../apps/server/test/support/embedded'
import { City } from './city'

interface Fixtures {
  /** Option: start with the sample city. */
  samples: boolean
  /** Option: settings for the service. */
  serviceEnv: Record<string, string>
  /** Option: another copy of the command than the checkout's own. */
  command: string | undefined
  /** Option: makes the folder that the service opens. Without one its database is in memory. */
  data: { makeFolder?: () => Promise<string> }
  city: City
  /** Opens a further device, with storage of its own: a phone unless the options say otherwise. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>
  /** Puts a browser in the city, and fails the test if it throws or calls any other host. */
  join: (browser: BrowserContext) => Promise<void>
}

export const test = base.extend<Fixtures>({
  samples: [false, { option: true }],
  serviceEnv: [{}, { option: true }],
  command: [undefined, { option: true }],
  data: [{ makeFolder: emptyDataFolder }, { option: true }],

  city: async ({ samples, serviceEnv, command, data }, provide) => {
    const dataFolder = await data.makeFolder?.()
    const city = new City({ samples, env: serviceEnv, command, dataFolder })
    await city.open()
    await provide(city)
    await city.close()
    if (dataFolder)
      await rm(dataFolder, { recursive: true })
  },

  baseURL: ({ city }, provide) => provide(city.url),

  join: async ({ city }, provide) => {
    const faults: string[] = []
    await provide(async (browser) => {
      browser.on('weberror', fault => faults.push(fault.error().stack ?? fault.error().message))
      browser.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(city.url))
          faults.push(`Called ${request.url()}`)
      })
      await city.shareClockWith(browser)
    })
    expect(faults).toEqual([])
  },

  context: async ({ context, join }, provide) => {
    await join(context)
    await provide(context)
  },

  newDevice: async ({ browser, city, join }, provide) => {
    const opened: BrowserContext[] = []
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: city.url, ...options })
      opened.push(context)
      await join(context)
      return context.newPage()
    })
    await Promise.all(opened.map(context => context.close()))
  },
})

export { expect }

export const LOCALES = { ja: 'ja-JP', en: 'en-GB' } as const

/** Cuts the API off until the returned function is called. The page still loads, as an installed app would. */
export async function cutNetwork(page: Page) {
  await page.context().route('**/api/**', route => route.abort('internetdisconnected'))
  return () => page.context().unroute('**/api/**')
}
