export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function reloadPage(): void {
  window.location.reload();
}
