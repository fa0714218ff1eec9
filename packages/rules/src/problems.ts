import type { z } from 'zod'

export type Language = 'ja' | 'en'
export type Wording = Record<Language, string>

/** Why input was refused. It is declared beside its rule, so phone, console and service say the same. */
export interface Problem {
  code: string
  text: Wording
}

export function problem(code: string, ja: string, en: string): Problem {
  return { code, text: { ja, en } }
}

/** The first of the wanted languages that we speak; English for other languages, Japanese when none is given. */
export function pickLanguage(wanted: readonly string[]): Language {
  const codes = wanted.map(tag => tag.trim().toLowerCase().split(/[-_;]/)[0]).filter(code => code && code !== '*')
  return codes.find(code => code === 'ja' || code === 'en') ?? (codes.length ? 'en' : 'ja')
}

interface Refusal {
  params: { problem: Problem }
  path?: string[]
  abort: true
}

/** Options for zod's `refine` that attach a problem to the failed check. */
export function refusing(cause: Problem, field?: string): Refusal {
  return { params: { problem: cause }, abort: true, ...(field && { path: [field] }) }
}

/** Fails a zod `transform` with a problem. */
export function refuse(context: z.RefinementCtx, cause: Problem): never {
  context.addIssue({ code: 'custom', params: { problem: cause } })
  return undefined as never
}

export const REQUIRED = problem('required', '入力してください。', 'Please fill this in.')
export const MALFORMED = problem('invalid_input', '入力の形式が正しくありません。', 'This is not in the expected form.')

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue

function tooBig(origin: string, limit: string): Problem {
  if (origin === 'string')
    return problem('too_long', `${limit}文字以内で入力してください。`, `Use at most ${limit} characters.`)
  if (origin === 'array')
    return problem('too_many', `${limit}件までにしてください。`, `Give at most ${limit}.`)
  return problem('out_of_range', `${limit}以下で入力してください。`, `Enter ${limit} or less.`)
}

function tooSmall(origin: string, limit: string): Problem {
  if (origin === 'string')
    return REQUIRED
  if (origin === 'array')
    return problem('too_few', `${limit}件以上必要です。`, `Give at least ${limit}.`)
  return problem('out_of_range', `${limit}以上で入力してください。`, `Enter ${limit} or more.`)
}

export function problemOf(issue: Issue): Problem {
  switch (issue.code) {
    case 'custom': return (issue.params?.problem as Problem | undefined) ?? MALFORMED
    case 'too_big': return tooBig(issue.origin, String(issue.maximum))
    case 'too_small': return tooSmall(issue.origin, String(issue.minimum))
    default: return MALFORMED
  }
}

/** Options for `parse` or `zodResolver` that word every issue in one language. */
export function wordedIn(language: Language): { error: (issue: Issue) => string } {
  return { error: issue => problemOf(issue).text[language] }
}

export type Judged<Value> = { ok: true, value: Value } | { ok: false, problem: Problem, field?: string }

/** Parses input, keeping the first problem and the field it belongs to. */
export function judge<Value>(schema: z.ZodType<Value>, input: unknown): Judged<Value> {
  const result = schema.safeParse(input)
  if (result.success)
    return { ok: true, value: result.data }
  const [issue] = result.error.issues
  return { ok: false, problem: issue ? problemOf(issue) : MALFORMED, field: issue?.path.join('.') || undefined }
}
