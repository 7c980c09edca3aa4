import { AppError } from './AppError';

const TIME_SLICE_MS = 16;

let sliceStartMs = 0;

/**
 * Await this inside a long loop. Once per time slice, it lets touches and rendering run.
 * Rejects with the code 'cancelled' if the optional `signal` is aborted.
 */
export async function yieldToEventLoop(signal) {
  if (Math.abs(performance.now() - sliceStartMs) >= TIME_SLICE_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }
  if (signal?.aborted) throw new AppError('cancelled');
}
