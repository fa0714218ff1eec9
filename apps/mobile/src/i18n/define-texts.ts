interface Texts { [key: string]: string | Texts }

type SameKeys<Japanese> = { [Key in keyof Japanese]: Japanese[Key] extends string ? string : SameKeys<Japanese[Key]> }

/** One feature's texts. A key that only one language has is a type error. */
export function defineTexts<const Japanese extends Texts>(
  texts: { ja: Japanese, en: NoInfer<SameKeys<Japanese>> },
): { ja: Japanese, en: SameKeys<Japanese> } {
  return texts
}
