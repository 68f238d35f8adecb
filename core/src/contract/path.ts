/** Splits a contract key into the method and the path, with its parameters filled in. */
export function addressOf(
  call: string,
  params: Record<string, string> = {},
): { method: string; path: string } {
  const [method = '', pattern = ''] = call.split(' ');
  return {
    method,
    path: pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
  };
}
