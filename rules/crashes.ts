const ERROR_TYPE = /^\w*Error$/;
const STACK_FRAME = /^at .*(:\d+:\d+\)?|\(native\))$/;

/** An error without its message, which could quote a reminder's title or notes. */
export function describeCrash(error: unknown): { errorType: string; frames: string[] } {
  if (!(error instanceof Error)) return { errorType: typeof error, frames: [] };
  // A stack begins with the message, whose own lines could pass for frames.
  const lines = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return {
    errorType: ERROR_TYPE.test(error.name) ? error.name : 'Error',
    frames: lines.map((line) => line.trim()).filter((line) => STACK_FRAME.test(line)),
  };
}
