import { z } from 'zod'
import { judge, problem, refuse, refusing } from './problems'
import { textSchema } from './text'

export const MAX_QUESTIONS = 30
export const MAX_OPTIONS = 20
export const MAX_ANSWER_LENGTH = 1000

const REPEATED_OPTION = problem('repeated_option', '同じ選択肢が2つあります。', 'Two choices are the same.')
const CHOICE_NEEDED = problem('required', '選んでください。', 'Please choose an answer.')
const NO_SUCH_OPTION = problem('no_such_option', 'その選択肢はありません。', 'There is no such choice.')
const ONE_CHOICE_ONLY = problem('one_choice_only', '1つだけ選んでください。', 'Choose only one.')

const asked = { text: textSchema({ max: 200 }), required: z.boolean() }

const optionsSchema = z.array(textSchema({ max: 100 }))
  .min(2)
  .max(MAX_OPTIONS)
  .refine(options => new Set(options).size === options.length, refusing(REPEATED_OPTION))

/** One option a line, as typed or pasted from a document or a spreadsheet's column. */
const typedOptions = z.string().transform((typed, context) => {
  const judged = judge(optionsSchema, typed.split(/[\r\n]/).filter(line => line.trim()))
  return judged.ok ? judged.value : refuse(context, judged.problem)
})

const choiceQuestionSchema = z.object({ ...asked, kind: z.enum(['single', 'multiple']), options: optionsSchema })
const textQuestionSchema = z.object({ ...asked, kind: z.literal('text') })

const questionSchema = z.discriminatedUnion('kind', [choiceQuestionSchema, textQuestionSchema])
export type Question = z.infer<typeof questionSchema>

const typedChoiceQuestion = choiceQuestionSchema.extend({ options: typedOptions })
export const typedQuestion = z.discriminatedUnion('kind', [typedChoiceQuestion, textQuestionSchema])

export const questionsSchema = z.array(questionSchema).min(1).max(MAX_QUESTIONS)

/** Free text, or the positions of the chosen options. A skipped question is empty. */
export type Answer = string | number[]

function answerSchemaFor(question: Question): z.ZodType<Answer, Answer> {
  if (question.kind === 'text')
    return textSchema({ max: MAX_ANSWER_LENGTH, multiline: true, mayBeEmpty: !question.required })
  return z.array(z.number())
    .overwrite(chosen => [...new Set(chosen)].sort((a, b) => a - b))
    .refine(chosen => chosen.every(position => question.options[position] !== undefined), refusing(NO_SUCH_OPTION))
    .refine(chosen => chosen.length > 0 || !question.required, refusing(CHOICE_NEEDED))
    .refine(chosen => chosen.length <= 1 || question.kind === 'multiple', refusing(ONE_CHOICE_ONLY))
}

/** One answer for each question, in order. The phone's form and the service both judge with it. */
export function answerSheetSchema(questions: Question[]): z.ZodType<{ answers: Answer[] }, { answers: Answer[] }> {
  type Each = z.ZodType<Answer, Answer>
  return z.object({ answers: z.tuple(questions.map(answerSchemaFor) as [Each, ...Each[]]) })
}

export function blankAnswerTo(question: Question): Answer {
  return question.kind === 'text' ? '' : []
}

/** After an edit, a question that is unchanged keeps its answer wherever it now stands. The rest are blank. */
export function carryAnswers(before: Question[], answers: Answer[], after: Question[]): Answer[] {
  const given = new Map(before.map((question, index) => [JSON.stringify(question), answers[index]]))
  return after.map(question => given.get(JSON.stringify(question)) ?? blankAnswerTo(question))
}
