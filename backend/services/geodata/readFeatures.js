import { createInterface } from 'node:readline';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { connectStreams } from '../csv/connectStreams.js';

export const isGeoJson = ({ sample }) => sample.trimStart().startsWith('{');

async function* readCollection(textStream) {
  const entries = connectStreams(
    textStream,
    pick.withParserAsStream({ filter: 'features', streamValues: false }),
    streamArray.asStream(),
  );
  for await (const { key, value } of entries) {
    yield { position: `Feature ${key + 1}`, feature: value };
  }
}

async function* readLines(textStream) {
  let lineNumber = 0;
  for await (const line of createInterface({
    input: textStream,
    crlfDelay: Infinity,
  })) {
    lineNumber += 1;
    if (line.trim()) {
      try {
        yield { position: `Line ${lineNumber}`, feature: JSON.parse(line) };
      } catch (error) {
        throw new Error(
          `line ${lineNumber} is not one GeoJSON Feature (${error.message})`,
        );
      }
    }
  }
}

/**
 * Streams a FeatureCollection, or a file with one Feature on each line.
 * @returns {AsyncGenerator<{ position: string, feature: object }>}
 */
export const readFeatures = ({ sample, textStream }) =>
  /"features"\s*:\s*\[/.test(sample)
    ? readCollection(textStream)
    : readLines(textStream);
