import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { joinWavSegments } from '../src/export/joinWavSegments';
import { readWavSegment } from '../src/export/readWavSegment';
import { nodeFileStorage } from '../test/audio/nodeFileStorage';
import { generateProse } from '../test/generateProse';

const CHUNK_TEXTS = [71, 72, 73].map(seed => generateProse(120, seed));

function runProgram(name: string, ...programArguments: string[]): Buffer {
  return execFileSync(name, programArguments, {
    maxBuffer: 2 ** 28,
    stdio: 'pipe',
  });
}

const decodeSamples = (path: string) =>
  runProgram('sox', path, '-t', 's16', '-');

const WRITERS = {
  'complete headers': (text: string, path: string) =>
    runProgram('espeak-ng', '-w', path, text),
  // espeak-ng cannot seek in a pipe, so it never fills in the sizes.
  'placeholder sizes': (text: string, path: string) =>
    writeFileSync(path, runProgram('espeak-ng', '--stdout', text)),
};

for (const [headerKind, writeChunk] of Object.entries(WRITERS)) {
  test(`sox reads exactly the samples of espeak-ng chunks with ${headerKind}`, async () => {
    const chunkPaths = CHUNK_TEXTS.map((text, index) => {
      const path = test.info().outputPath(`${index}.wav`);
      writeChunk(text, path);
      return path;
    });
    const expectedSamples = Buffer.concat(chunkPaths.map(decodeSamples));
    const outputPath = test.info().outputPath('joined.wav');

    const segments = await Promise.all(
      chunkPaths.map(path => readWavSegment(nodeFileStorage, path)),
    );
    await joinWavSegments(
      nodeFileStorage,
      segments.filter(segment => segment !== null),
      outputPath,
    );

    const declaredSampleCount = Number(
      runProgram('sox', '--info', '-s', outputPath),
    );
    expect(declaredSampleCount).toBe(expectedSamples.length / 2);
    expect(decodeSamples(outputPath).equals(expectedSamples)).toBe(true);
  });
}
