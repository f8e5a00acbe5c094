import { createTestPlayer } from './createTestPlayer';

export const SENTENCES = [
  'Welcome everyone.',
  'Today we launch the product.',
  'It works anywhere.',
  'It is yours.',
  'Thank you.',
];

export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a player that is speaking the first sentence of `body`. */
export async function startTestPlayer(body = SENTENCES.join(' ')) {
  const context = createTestPlayer();
  context.player.loadScript({ body, language: null });
  context.player.startPlayback();
  await flushPromises();
  return context;
}
