import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { readTiles } from '../data/readTiles.js';
import { readCheckpoint, writeCheckpoint } from '../optimization/checkpoint.js';

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'yardmark-training-'));
});

afterEach(() => rm(directory, { recursive: true }));

const writeGrayImage = async (subdirectory, { size, value }) => {
  await mkdir(path.join(directory, subdirectory));
  await sharp(Buffer.alloc(size ** 2, value), {
    raw: { width: size, height: size, channels: 1 },
  }).toFile(path.join(directory, subdirectory, 'tile.png'));
};

test('refuses labels of another size than their image', async () => {
  await writeGrayImage('images', { size: 8, value: 100 });
  await writeGrayImage('labels', { size: 4, value: 1 });

  await assert.rejects(readTiles(directory), /must be 8x8 like its image/);
});

test('refuses labels that hold colors instead of class ids', async () => {
  await writeGrayImage('images', { size: 8, value: 100 });
  await writeGrayImage('labels', { size: 8, value: 163 });

  await assert.rejects(readTiles(directory), /received 163$/);
});

test('diverged weights do not replace a checkpoint', () => {
  const checkpointPath = path.join(directory, 'main.checkpoint');
  const writeWeight = (step, weight) =>
    writeCheckpoint(checkpointPath, {
      step,
      weights: { kernel: Float32Array.of(weight) },
    });
  writeWeight(100, 0.5);

  assert.throws(() => writeWeight(200, NaN), /Training diverged/);
  assert.equal(readCheckpoint(checkpointPath).step, 100);
});
