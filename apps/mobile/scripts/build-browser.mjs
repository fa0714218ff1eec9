import { expo } from './expo.mjs'

expo(['export', '--platform', 'web', '--output-dir', '../../dist/app'], { env: { BROWSER_BUILD: '1' } })
