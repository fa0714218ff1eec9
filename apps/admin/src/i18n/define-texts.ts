type SameKeys<Texts> = { [Key in keyof Texts]: Texts[Key] extends string ? string : SameKeys<Texts[Key]> }

/** A feature's texts. The English must have every key of the Japanese. */
export function defineTexts<const Texts>(
  texts: { ja: Texts, en: NoInfer<SameKeys<Texts>> },
): { ja: Texts, en: SameKeys<Texts> } {
  return texts
}
