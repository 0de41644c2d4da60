// Prints the note that each picture would become: npx tsx dev/node/readPictures.ts FILE…
import { createWorker } from 'tesseract.js';
import { layOut } from '@/services/capture/layout';
import { readWithTesseract } from '../standins/capture/tesseract';

async function printNotes(pictures: string[]) {
  const langPath = 'node_modules/@tesseract.js-data/eng/4.0.0_best_int';
  const worker = await createWorker('eng', undefined, { langPath, cacheMethod: 'none' });
  for (const picture of pictures) {
    const { title, textUnderTitle } = layOut(await readWithTesseract(worker, picture));
    console.log(`==> ${picture}\n# ${title}\n\n${textUnderTitle}\n`);
  }
  await worker.terminate();
}

void printNotes(process.argv.slice(2));
