type Teardown = () => unknown;

const teardowns: Teardown[] = [];

/** Registers a function to run after the current test, before the tree is unmounted. */
export function addTeardown(teardown: Teardown) {
  teardowns.push(teardown);
}

/** Runs every registered function, last first, and then throws the first error. */
export async function runTeardowns() {
  const errors: unknown[] = [];
  for (const teardown of teardowns.splice(0).reverse()) {
    try {
      await teardown();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
