type GetScreenId = (route: {params: object | undefined}) => string | undefined;

/** Makes `navigate` push a new screen when the parameter `name` differs, instead of reusing the current one. */
export function identifyByParam(name: string): GetScreenId {
  return ({params}) => (params as Record<string, string> | undefined)?.[name];
}
