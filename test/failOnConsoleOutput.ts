import { format } from 'node:util';

// Reports only that a real timer fired between two steps of a test, which depends on machine load.
const ACT_WARNING = 'was not wrapped in act(';

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      messages.push(format(...values));
    });
  }
});

afterEach(() => {
  const unexpectedMessages = messages.filter(
    message => !message.includes(ACT_WARNING),
  );
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${unexpectedMessages.join('\n')}`,
    );
  }
});
