export const languages = ['rw', 'en', 'fr'] as const;

export type Language = (typeof languages)[number];

/** The keys of an English section, with any string as each value. */
export type Translation<Section> = {
  [Key in keyof Section]: Section[Key] extends string
    ? string
    : Translation<Section[Key]>;
};
