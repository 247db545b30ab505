import {
  ParseSpeeds,
  PDFArray,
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

const ACRO_FORM = PDFName.of('AcroForm');
const FIELDS = PDFName.of('Fields');
const LAYERS = PDFName.of('OCProperties');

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

/** Viewers show the values of form fields only if the catalog lists the fields. */
function mergeAcroForm(target: PDFDocument, acroForm: PDFDict): void {
  const targetFields = target.catalog
    .lookupMaybe(ACRO_FORM, PDFDict)
    ?.lookupMaybe(FIELDS, PDFArray);
  if (targetFields) {
    acroForm
      .lookupMaybe(FIELDS, PDFArray)
      ?.asArray()
      .forEach((field) => targetFields.push(field));
  } else {
    // Some viewers would show an XFA form in place of all pages.
    acroForm.delete(PDFName.of('XFA'));
    target.catalog.set(ACRO_FORM, target.context.register(acroForm));
  }
}

/** Appends all pages of `source` unchanged. `copyPages` would drop form values and layer states. */
export function appendPages(target: PDFDocument, source: PDFDocument): void {
  const copier = PDFObjectCopier.for(source.context, target.context);
  for (const page of source.getPages()) {
    const pageRef = copier.copy(page.ref);
    target.addPage(PDFPage.of(target.context.lookup(pageRef) as PDFPageLeaf, pageRef, target));
  }

  const acroForm = source.catalog.lookupMaybe(ACRO_FORM, PDFDict);
  if (acroForm) mergeAcroForm(target, copier.copy(acroForm));
  const layers = source.catalog.get(LAYERS);
  if (layers && !target.catalog.has(LAYERS)) target.catalog.set(LAYERS, copier.copy(layers));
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
