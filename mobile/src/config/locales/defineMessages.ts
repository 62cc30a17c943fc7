/** Every English key, except the singular forms that Chinese does not have. */
type ChineseMessages<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

/** Makes a missing or surplus Chinese translation a type error. */
export function defineMessages<const English>(messages: {
  en: English;
  'zh-Hant': NoInfer<ChineseMessages<English>>;
}) {
  return messages;
}
