let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

// A test that expects an error asserts on console.error and then clears the mock.
afterEach(() => {
  const { calls } = consoleError.mock;
  consoleError.mockRestore();
  if (calls.length > 0) {
    throw new Error(`Unexpected console.error: ${calls[0].join(' ')}`);
  }
});
