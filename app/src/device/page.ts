// A phone has no web page around the app.

export function declareLanguage(_language: string): void {}

export function reloadPage(): void {}
