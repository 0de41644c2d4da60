/** A case-blind pattern with other patterns set into it. */
export const phrase = (parts: TemplateStringsArray, ...insets: string[]) =>
  new RegExp(String.raw(parts, ...insets), 'i');
