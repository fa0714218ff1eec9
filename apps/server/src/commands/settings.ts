import type { ServiceOptions } from '../service'
import { z } from 'zod'
import { StartupError } from '../startup-error'

const MIN_KEY_LENGTH = 32

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.templateLiteral([z.ipv4(), '/', z.ipv4()]),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
])

function isProxyList(list: string): boolean {
  return list.split(',').every(proxy => proxySchema.safeParse(proxy.trim()).success)
}

/** Each message follows its setting's name. */
const settingsSchema = z.object({
  OPERATOR_KEY: z.string()
    .min(MIN_KEY_LENGTH, `needs at least ${MIN_KEY_LENGTH} characters. "openssl rand -hex 32" makes one.`),
  TRUST_PROXY: z.string().refine(isProxyList, 'takes addresses or ranges, such as 10.0.0.5,10.0.1.0/24.'),
  MIN_APP_VERSION: z.string().regex(/^\d+\.\d+\.\d+$/, 'takes three numbers, such as 1.4.0.'),
  CITY_NAME_JA: z.string(),
  CITY_NAME_EN: z.string(),
  CONTACT_NAME_JA: z.string(),
  CONTACT_NAME_EN: z.string(),
  CONTACT_TELEPHONE: z.string(),
  CONTACT_URL: z.url({ protocol: /^https?$/, error: 'takes the address of a web page, from https://.' }),
}).partial()

type Settings = Pick<ServiceOptions, 'operatorKey' | 'trustProxy' | 'minAppVersion' | 'city'>

/** An empty setting counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const { data: env, error } = settingsSchema.safeParse(given)
  if (error)
    throw new StartupError(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'))

  const { CONTACT_NAME_JA: ja, CONTACT_NAME_EN: en, CONTACT_TELEPHONE: telephone, CONTACT_URL: url } = env
  return {
    operatorKey: env.OPERATOR_KEY,
    trustProxy: env.TRUST_PROXY,
    minAppVersion: env.MIN_APP_VERSION,
    city: {
      name: { ja: env.CITY_NAME_JA, en: env.CITY_NAME_EN },
      contact: [ja, en, telephone, url].some(Boolean) ? { name: { ja, en }, telephone, url } : undefined,
    },
  }
}
