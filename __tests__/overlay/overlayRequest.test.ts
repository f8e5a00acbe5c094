import fc from 'fast-check';
import { buildOverlayScript } from '../../src/overlay/overlayRequest';
import { createTestRepository } from '../../test/createTestRepository';
import { generateProse } from '../../test/generateProse';

test.each([7, 1000, 45_000])(
  'every character index of a %d-word script survives storage as a ratio',
  async wordCount => {
    const scripts = await createTestRepository();
    const { id, body, bodyRevision } = await scripts.createScript(
      `🎬 ${generateProse(wordCount, 1)}`,
    );

    await fc.assert(
      fc.asyncProperty(fc.nat(body.length - 1), async characterIndex => {
        await scripts.saveReadingPosition({
          scriptId: id,
          bodyRevision,
          characterIndex,
        });
        const overlayScript = buildOverlayScript(await scripts.getScript(id));
        expect(overlayScript.characterIndex).toBe(characterIndex);
      }),
      { seed: 1, numRuns: 50 },
    );
  },
);
