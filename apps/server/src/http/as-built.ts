/**
 * A route's `serializerCompiler`, for a reply that can be long and is built field by field. Checking a full page of
 * history against its schema would nearly double its CPU time.
 */
export function asBuilt(): (reply: unknown) => string {
  return JSON.stringify
}
