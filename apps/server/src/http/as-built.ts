/** A route's `serializerCompiler`, for a busy or long reply that its handler builds field by field and that needs no second check. */
export function asBuilt(): (reply: unknown) => string {
  return JSON.stringify
}
