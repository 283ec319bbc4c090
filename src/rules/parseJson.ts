/** Undefined for text that is not JSON, so that the schema which checks it next refuses it. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
