/** English has every Japanese key, and may add a singular form `<key>_one` beside `<key>`. */
type Translated<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translated<Messages[Key]>;
} & Partial<Record<`${string}_one`, string>>;

export function defineMessages<Messages>(messages: {
  ja: Messages;
  en: NoInfer<Translated<Messages>>;
}): Record<'ja' | 'en', Messages> {
  return messages as Record<'ja' | 'en', Messages>;
}
