import { format } from 'node:util';

// A test that expects a logged error replaces the method with jest.spyOn(console, 'error').
const messages: string[] = [];

beforeEach(() => {
  console.error = (...values) => messages.push(format(...values));
  console.warn = (...values) => messages.push(format(...values));
});

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
