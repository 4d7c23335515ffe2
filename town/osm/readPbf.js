import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { TownError } from '../TownError.js';

// The parser throws inside its stream hooks, where a throw would end the process.
class PbfParser extends OSMTransform {
  _transform(chunk, encoding, done) {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error);
    }
  }

  _flush(done) {
    try {
      super._flush(done);
    } catch {
      done(new Error('it ends in the middle of a block'));
    }
  }
}

export async function readPbf(file, onElement) {
  const parser = new PbfParser();
  let refusal;
  parser.on('data', (block) => {
    try {
      block.forEach(onElement);
    } catch (error) {
      refusal = error;
      parser.destroy(error);
    }
  });
  try {
    await pipeline(createReadStream(file), parser);
  } catch (cause) {
    throw (
      refusal ??
      new TownError(`${file} is cut short or damaged (${cause.message}). Download it again.`, {
        cause,
      })
    );
  }
}
