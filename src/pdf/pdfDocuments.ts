import {
  ParseSpeeds,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  type PDFPageLeaf,
  PDFString,
} from '@cantoo/pdf-lib';

export interface EmbeddedFile {
  /** Letters, digits, underscores and dots only. */
  name: string;
  bytes: Uint8Array;
}

/** The catalog entries on which form values and the visibility of layers depend. */
const PAGE_DEPENDENCIES = ['AcroForm', 'OCProperties'].map((name) => PDFName.of(name));

export function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  // The empty password opens a file that is encrypted only to restrict editing.
  return PDFDocument.load(bytes, {
    password: '',
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
}

export function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  // Object streams are compressed, which is slow without a JIT compiler.
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

/** Joins arrays and dictionaries. Of two other values it keeps the first, unless one is `true`. */
function mergeDictionaries(target: PDFDict, source: PDFDict): void {
  for (const [key, value] of source.entries()) {
    const [targetValue, sourceValue] = [target.lookup(key), source.lookup(key)];
    if (targetValue instanceof PDFArray && sourceValue instanceof PDFArray) {
      sourceValue.asArray().forEach((element) => targetValue.push(element));
    } else if (targetValue instanceof PDFDict && sourceValue instanceof PDFDict) {
      // A dictionary with a type is an object, such as a font, and not a collection.
      if (!targetValue.has(PDFName.Type)) mergeDictionaries(targetValue, sourceValue);
    } else if (!targetValue || sourceValue === PDFBool.True) {
      target.set(key, value);
    }
  }
}

/** Appends all pages of `source` unchanged. `copyPages` would drop form values and layer states. */
export function appendPages(target: PDFDocument, source: PDFDocument): void {
  const copier = PDFObjectCopier.for(source.context, target.context);
  for (const page of source.getPages()) {
    const pageRef = copier.copy(page.ref);
    target.addPage(PDFPage.of(target.context.lookup(pageRef) as PDFPageLeaf, pageRef, target));
  }

  const dependencies = target.context.obj({});
  for (const key of PAGE_DEPENDENCIES) {
    const dictionary = source.catalog.lookupMaybe(key, PDFDict);
    // Some viewers would show an XFA form in place of all pages.
    dictionary?.delete(PDFName.of('XFA'));
    if (dictionary) dependencies.set(key, copier.copy(dictionary));
  }
  mergeDictionaries(target.catalog, dependencies);
}

/** `files` are sorted by name. They are stored as they are: `attach` would compress them, slowly. */
export function embedFiles({ catalog, context }: PDFDocument, files: EmbeddedFile[]): void {
  const nameTree = files.flatMap(({ name, bytes }) => {
    const fileName = PDFString.of(name);
    const content = context.register(
      context.stream(bytes, {
        Type: 'EmbeddedFile',
        Subtype: 'application/pdf',
        Params: { Size: bytes.length },
      }),
    );
    return [
      fileName,
      context.register(
        context.obj({ Type: 'Filespec', F: fileName, UF: fileName, EF: { F: content } }),
      ),
    ];
  });
  catalog.set(PDFName.of('Names'), context.obj({ EmbeddedFiles: { Names: nameTree } }));
}
