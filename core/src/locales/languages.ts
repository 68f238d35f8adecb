/** One line a language. Strings load on demand, so a phone fetches only the language that it shows. */
export const LANGUAGES = {
  en: { name: 'English', app: () => import('./en/app'), server: () => import('./en/server') },
  hi: { name: 'हिन्दी', app: () => import('./hi/app'), server: () => import('./hi/server') },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as [Language, ...Language[]];
