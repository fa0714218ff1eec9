import { isPassingFault } from './errors'

interface Waiting<Input, Output> {
  input: Input
  resolve: (output: Output) => void
  reject: (error: unknown) => void
}

const MAX_BATCH = 64
const MAX_RUNNING = 2

/**
 * Lets calls that are waiting at the same moment share one statement. Nothing waits for a batch to fill.
 * `runAll` answers its inputs in order, and must be safe to repeat: a batch that fails is tried again one by one,
 * so that no call fails for another's sake.
 */
export function coalesce<Input, Output>(runAll: (inputs: Input[]) => Promise<Output[]>): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = []
  let running = 0

  async function run(batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await runAll(batch.map(call => call.input))
      batch.forEach((call, index) => call.resolve(outputs[index]!))
    }
    catch (error) {
      if (isPassingFault(error))
        [...batch, ...queue.splice(0)].forEach(call => call.reject(error))
      else if (batch.length === 1)
        batch[0]!.reject(error)
      else
        await Promise.all(batch.map(call => run([call])))
    }
  }

  async function drain(): Promise<void> {
    while (queue.length)
      await run(queue.splice(0, MAX_BATCH))
    running--
  }

  return input => new Promise((resolve, reject) => {
    if (queue.push({ input, resolve, reject }) === 1 && running < MAX_RUNNING) {
      running++
      // After the other requests that the event loop has already received.
      setImmediate(drain)
    }
  })
}
