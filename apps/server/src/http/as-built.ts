/** A route's `serializerCompiler`, for a busy or long reply that is built field by field and needs no second check. */
export function asBuilt(): (reply: unknown) => string {
  return JSON.stringify
}
