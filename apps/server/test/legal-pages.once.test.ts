import { LEGAL_TEXTS } from '@health-points/rules/terms'
import { expect, it } from 'vitest'
import { serviceForFile } from './support/service-for-file'

const contact = { name: { ja: '<健康課>' }, telephone: '0123-45-6789', url: 'https://city.example/?a=1&b="2"' }
const city = serviceForFile({ city: { name: { ja: '川辺市' }, contact } })

const open = (url: string, headers = {}) => city.service.app.inject({ url, headers })

it.each(Object.entries(LEGAL_TEXTS))('/legal/%s has every paragraph that the app shows', async (name, text) => {
  const { statusCode, body } = await open(`/legal/${name}`)
  expect(statusCode).toBe(200)
  expect(body).toContain(`<title>${text.title.ja} | 川辺市 健康ポイント</title>`)
  for (const paragraph of text.sections.flatMap(section => section.paragraphs))
    expect(body).toContain(paragraph.ja)
})

it('follows the browser\'s language unless the address names one', async () => {
  const english = { 'accept-language': 'en-GB' }
  expect((await open('/legal/terms', english)).body).toContain('<h1>Terms of use</h1>')
  expect((await open('/legal/terms?lang=ja', english)).body).toContain('<h1>利用規約</h1>')
  expect((await open('/legal/terms?lang="><b>', english)).body).toContain('<html lang="en">')
})

it('keeps the city\'s contact as text', async () => {
  const { body } = await open('/legal/delete-account')
  expect(body).toContain('&lt;健康課&gt;<br><a href="tel:0123-45-6789">')
  expect(body).toContain('href="https://city.example/?a=1&amp;b=&quot;2&quot;"')
})
