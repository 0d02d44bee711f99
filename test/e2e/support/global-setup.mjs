import { startStack } from './stack.mjs';

export default async function setUpStack() {
  return (await startStack()).stopStack;
}
