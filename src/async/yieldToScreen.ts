/** Lets touches and renders through between two pieces of heavy work. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
