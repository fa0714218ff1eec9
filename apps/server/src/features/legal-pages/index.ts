import type { Language } from '@health-points/rules/problems'
import type { LegalText } from '@health-points/rules/terms'
import type { City, Feature } from '../../context'
import { LEGAL_TEXTS, TERMS_VERSION } from '@health-points/rules/terms'
import escapeHtml from 'escape-html'
import { languageOf } from '../../http/refusal'

const WORDS = {
  ja: { product: '健康ポイント', contact: 'お問い合わせ', version: `${TERMS_VERSION} 版` },
  en: { product: 'Health Points', contact: 'Contact', version: `Version of ${TERMS_VERSION}` },
}

const STYLE = `
  :root { color-scheme: light dark; font: 112.5%/1.7 "BIZ UDPGothic", system-ui, sans-serif }
  body { max-width: 40rem; margin: auto; padding: 1rem; overflow-wrap: anywhere }
  h1 { font-size: 1.5rem }
  h2 { font-size: 1.15rem; margin-top: 2rem }
  nav { display: flex; flex-wrap: wrap; gap: 1rem 1.5rem; border-top: 1px solid; padding: 1rem 0 }`

function element(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`
}

function link(address: string, text: string): string {
  return `<a href="${escapeHtml(address)}">${escapeHtml(text)}</a>`
}

function contactSection({ name, telephone, url }: NonNullable<City['contact']>, language: Language): string {
  const lines = [
    escapeHtml(name[language] ?? ''),
    telephone && link(`tel:${telephone}`, telephone),
    url && link(url, url),
  ].filter(Boolean)
  return lines.length ? `${element('h2', WORDS[language].contact)}<p>${lines.join('<br>')}</p>` : ''
}

function pageOf({ title, sections }: LegalText, language: Language, city: City | undefined): string {
  const publisher = [city?.name[language], WORDS[language].product].filter(Boolean).join(' ')
  const body = sections.flatMap(section => [
    element('h2', section.title[language]),
    ...section.paragraphs.map(paragraph => element('p', paragraph[language])),
  ])
  const pages = Object.entries(LEGAL_TEXTS)
    .map(([name, text]) => link(`${name}?lang=${language}`, text.title[language]))
  return `<!doctype html>
    <html lang="${language}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${element('title', `${title[language]} | ${publisher}`)}
    <style>${STYLE}</style>
    ${element('header', publisher)}
    <main>
      ${element('h1', title[language])}
      ${body.join('\n')}
      ${city?.contact ? contactSection(city.contact, language) : ''}
      ${element('p', WORDS[language].version)}
    </main>
    <nav>${pages.join('')}${language === 'ja' ? link('?lang=en', 'English') : link('?lang=ja', '日本語')}</nav>
    </html>`
}

/** The public pages that both stores ask for, from the texts that the app shows. */
export const legalPagesFeature: Feature = {
  pages(app, { city }) {
    for (const [name, text] of Object.entries(LEGAL_TEXTS)) {
      app.get<{ Querystring: { lang?: unknown } }>(`/legal/${name}`, (request, reply) => {
        const { lang } = request.query
        const language = lang === 'ja' || lang === 'en' ? lang : languageOf(request)
        void reply.type('text/html; charset=utf-8').header('vary', 'Accept-Language')
        return pageOf(text, language, city)
      })
    }
  },
}
