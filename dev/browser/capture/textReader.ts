import { once } from 'es-toolkit/function';
import type * as Pdf from 'pdfjs-dist';
import type * as Tesseract from 'tesseract.js';
import type { TextReader } from '@/types/capture';
import type { AppFiles } from '@/types/storage';
import { readWithTesseract } from '../../standins/capture/tesseract';

const PAGE_SIDE = 2000;

const vendor = (path: string) => `${location.origin}/vendor/${path}`;

/** Metro cannot bundle these libraries' workers, so they are served as they are. */
const load = <Library>(path: string): Promise<Library> => import(/* @metro-ignore */ vendor(path));

const startTesseract = once(async () => {
  const library = await load<{ default: typeof Tesseract }>('tesseract/tesseract.esm.min.js');
  return library.default.createWorker('eng', undefined, {
    workerPath: vendor('tesseract/worker.min.js'),
    corePath: vendor('tesseract/tesseract-core-simd-lstm.wasm.js'),
    langPath: vendor('tesseract'),
    cacheMethod: 'none',
  });
});

const waitFor = (video: HTMLVideoElement, event: 'onloadeddata' | 'onseeked') =>
  new Promise((resolve, reject) => Object.assign(video, { [event]: resolve, onerror: reject }));

/** On white, since neither JPEG nor Tesseract knows transparency. */
function newPaper(width: number, height: number) {
  const paper = new OffscreenCanvas(width, height).getContext('2d');
  if (!paper) throw new Error('The browser gave no canvas.');
  paper.fillStyle = 'white';
  paper.fillRect(0, 0, width, height);
  return paper;
}

export function createBrowserReader(files: AppFiles): TextReader {
  async function writeJpeg(canvas: OffscreenCanvas, to: string) {
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
    await files.write(to, new Uint8Array(await jpeg.arrayBuffer()));
  }

  async function withPdf<Value>(path: string, work: (pdf: Pdf.PDFDocumentProxy) => Promise<Value>) {
    const { getDocument, GlobalWorkerOptions } = await load<typeof Pdf>('pdf/pdf.min.mjs');
    GlobalWorkerOptions.workerSrc = vendor('pdf/pdf.worker.min.mjs');
    const standardFontDataUrl = vendor('pdf/standard_fonts/');
    const opening = getDocument({ data: await files.read(path), standardFontDataUrl });
    return opening.promise.then(work).finally(() => opening.destroy());
  }

  async function openVideo(path: string) {
    const video = Object.assign(document.createElement('video'), { src: files.uriOf(path) });
    await waitFor(video, 'onloadeddata');
    return video;
  }

  return {
    async read(picture) {
      const bitmap = await createImageBitmap(new Blob([(await files.read(picture)).slice()]));
      const paper = newPaper(bitmap.width, bitmap.height);
      paper.drawImage(bitmap, 0, 0);
      return readWithTesseract(await startTesseract(), paper.canvas);
    },

    countPages: (pdf) => withPdf(pdf, async ({ numPages }) => numPages),

    drawPage: (pdf, place, to) =>
      withPdf(pdf, async (opened) => {
        const page = await opened.getPage(place + 1);
        const { width, height } = page.getViewport({ scale: 1 });
        const viewport = page.getViewport({ scale: PAGE_SIDE / Math.max(width, height) });
        const paper = newPaper(viewport.width, viewport.height);
        // It draws on an offscreen canvas just as well, though its types do not say so.
        const canvasContext = paper as unknown as CanvasRenderingContext2D;
        await page.render({ canvasContext, viewport }).promise;
        await writeJpeg(paper.canvas, to);
      }),

    measureVideo: async (path) => (await openVideo(path)).duration * 1000,

    async drawFrame(path, atMs, to) {
      const video = await openVideo(path);
      video.currentTime = atMs / 1000;
      await waitFor(video, 'onseeked');
      const paper = newPaper(video.videoWidth, video.videoHeight);
      paper.drawImage(video, 0, 0);
      await writeJpeg(paper.canvas, to);
    },
  };
}
