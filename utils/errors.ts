/** The app declining a request. The message is written for the user, and a retry will not help. */
export class Refusal extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
