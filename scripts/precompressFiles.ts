import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE = /\.(html|js|css|json|svg|ico|ttf|wav|wasm|tflite)$/;

/** Brotli's highest quality takes minutes on the WebAssembly modules and the models. */
const LARGE_BINARY_FILE = /\.(wasm|tflite)$/;
const LARGE_BINARY_QUALITY = 7;

async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  const quality = LARGE_BINARY_FILE.test(filePath) ? LARGE_BINARY_QUALITY : constants.BROTLI_MAX_QUALITY;
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: quality } };
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, brotliOptions));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

/** Writes a Brotli and a gzip copy beside every compressible file under `directory`. */
export async function precompressFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((fileName) => COMPRESSIBLE_FILE.test(fileName))
      .map((fileName) => precompressFile(path.join(directory, fileName))),
  );
}
