import { meanBy } from 'es-toolkit/math';
import type { ImageLike, Line, PSM, Word, Worker } from 'tesseract.js';
import { boxAround } from '@/services/capture/layout/geometry';
import type { PictureText } from '@/types/capture';

/** Tesseract's mode for scattered text, as on a screen. */
const SPARSE_TEXT = '11' as PSM;
/** Unlike the phones' recognisers, it reports its guess at every icon and drawing too. */
const isGuess = ({ confidence }: Line | Word) => confidence < 50;

const boxOf = ({ bbox }: Word) => ({
  left: bbox.x0,
  top: bbox.y0,
  right: bbox.x1,
  bottom: bbox.y1,
});

/** Reads a real picture in place of Vision and ML Kit. */
export async function readWithTesseract(worker: Worker, image: ImageLike): Promise<PictureText> {
  await worker.setParameters({ tessedit_pageseg_mode: SPARSE_TEXT, debug_file: '/dev/null' });
  const { data } = await worker.recognize(image, {}, { blocks: true, hocr: true, text: false });
  const [, width, height] = /bbox 0 0 (\d+) (\d+)/.exec(data.hocr ?? '') ?? [];
  const lines = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.lines))
    .filter((line) => !isGuess(line))
    .map(({ words }) => words.filter((word) => word.text.length > 3 || !isGuess(word)))
    .filter((words) => words.length > 0)
    .map((words) => ({
      text: words.map(({ text }) => text).join(' '),
      confidence: meanBy(words, ({ confidence }) => confidence / 100),
      ...boxAround(words.map(boxOf)),
    }));
  return { width: Number(width), height: Number(height), lines };
}
