import { ExtractionError } from '../problems.js';

/**
 * Returns the default export of a worker module that offers `handlersByName`. It returns the code
 * of an ExtractionError, because a thrown error loses its properties between threads.
 */
export function defineTasks(handlersByName) {
  return async ({ name, input }) => {
    try {
      return { result: await handlersByName[name](input) };
    } catch (error) {
      if (error instanceof ExtractionError) return { errorCode: error.code };
      throw error;
    }
  };
}
