import { existsSync } from 'node:fs'
import process from 'node:process'
import { chromium } from '@playwright/test'
import which from 'which'

// The headless shell has no windows to set up, which saves a quarter of each test's work.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']

export function chromiumPath(): string {
  const { CHROMIUM_PATH } = process.env
  const onPath = NAMES.map(name => which.sync(name, { nothrow: true }))
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, chromium.executablePath()]
  const found = candidates.find(path => path && existsSync(path))
  if (found)
    return found
  throw new Error([
    CHROMIUM_PATH
      ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, and there is no such file.`
      : 'The browser tests need Chromium, and none was found.',
    'Run `npx playwright install chromium`, or `sudo apt-get install chromium-headless-shell fonts-noto-cjk`,',
    'or set CHROMIUM_PATH to a Chrome or Chromium program.',
  ].join('\n'))
}
