/** A method and a path without its query, where `*` is one segment: `GET /cards/*`. */
export type RequestPattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export function matchesRequest(pattern: RequestPattern, method: string, url: string) {
  const expression = new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`);
  return expression.test(`${method} ${new URL(url).pathname}`);
}
