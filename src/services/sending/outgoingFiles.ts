import { PDFDocument } from '@cantoo/pdf-lib';
import { Zip, ZipPassThrough } from 'fflate';

import type { FileStore } from '@/interfaces/storage';
import { addCopyNumber } from '@/pdf/buildPdfFileName';
import { appendPages, loadPdf, savePdf } from '@/pdf/pdfDocuments';
import { writeTemporaryBytes, writeTemporaryFile } from '@/services/files/temporaryFiles';

/** A stored PDF and the name under which it leaves the device. */
export interface OutgoingPdf {
  uri: string;
  fileName: string;
}

/** PDFs that were signed with version 1.0, or on two devices, can share a name. */
export function makeNamesUnique(pdfs: OutgoingPdf[]): OutgoingPdf[] {
  return pdfs.map(({ uri, fileName }, index) => {
    const earlierCount = pdfs.slice(0, index).filter((pdf) => pdf.fileName === fileName).length;
    return { uri, fileName: addCopyNumber(fileName, earlierCount + 1) };
  });
}

/** Resolves to the URI of one temporary PDF with all pages of `pdfs`. */
export async function concatenatePdfs(
  fileStore: FileStore,
  pdfs: OutgoingPdf[],
  fileName: string,
): Promise<string> {
  const result = await PDFDocument.create();
  for (const { uri } of pdfs) appendPages(result, await loadPdf(await fileStore.readBytes(uri)));
  return writeTemporaryBytes(fileStore, fileName, await savePdf(result));
}

/** Resolves to the URI of a temporary ZIP file. It is not compressed, because the PDFs already are. */
export function zipPdfs(
  fileStore: FileStore,
  pdfs: OutgoingPdf[],
  zipName: string,
): Promise<string> {
  return writeTemporaryFile(fileStore, zipName, async (writeBytes) => {
    const chunks: Uint8Array[] = [];
    const zipStream = new Zip((error, bytes) => {
      if (error) throw error;
      chunks.push(bytes);
    });

    async function flushChunks(): Promise<void> {
      for (const bytes of chunks.splice(0)) await writeBytes(bytes);
    }

    for (const { uri, fileName } of pdfs) {
      const member = new ZipPassThrough(fileName);
      zipStream.add(member);
      member.push(await fileStore.readBytes(uri), true);
      await flushChunks();
    }
    zipStream.end();
    await flushChunks();
  });
}
