const EXTENSION = /\.[a-z\d]{1,10}$/i;

/** With its dot. iOS tells a file's format by it. */
export const extensionOf = (name: string) => EXTENSION.exec(name)?.[0] ?? '';

export const baseNameOf = (name: string) => name.replace(EXTENSION, '');
