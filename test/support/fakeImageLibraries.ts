import sharp from 'sharp';

/** Holds RGBA pixels, like the native image references. */
async function createImageRef(pipeline) {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const openPipeline = () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
  return {
    width: info.width,
    height: info.height,
    openPipeline,
    release: () => undefined,
    async saveAsync({ format, compress = 1 }) {
      // Like the native encoders, sharp's JPEG encoder turns transparency black.
      const pipeline =
        format === 'jpeg' ? openPipeline().jpeg({ quality: 100 * compress }) : openPipeline().png();
      const bytes = await pipeline.toBuffer();
      return { uri: addPictureFile(bytes, format), base64: bytes.toString('base64') };
    },
  };
}

export const pictureFiles = new Map();

export function addPictureFile(bytes, extension) {
  const uri = `file:///cache/${pictureFiles.size}.${extension}`;
  pictureFiles.set(uri, bytes);
  return uri;
}

/** `Image.loadAsync` of expo-image. */
export function loadFakeImage(uri, { maxWidth, maxHeight }) {
  return createImageRef(
    sharp(pictureFiles.get(uri))
      .autoOrient()
      .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true }),
  );
}

/** `ImageManipulator.manipulate`. Like Android, it rejects a crop that leaves the picture. */
export function manipulateFakeImage(imageRef) {
  let result = Promise.resolve(imageRef);
  function addStep(transform) {
    result = result.then(({ openPipeline }) => createImageRef(transform(openPipeline())));
  }
  return {
    rotate: (degrees) => addStep((pipeline) => pipeline.rotate(degrees)),
    resize: (size) => addStep((pipeline) => pipeline.resize({ ...size, fit: 'fill' })),
    crop: ({ originX: left, originY: top, ...size }) =>
      addStep((pipeline) => pipeline.extract({ left, top, ...size })),
    renderAsync: () => result,
    release: () => undefined,
  };
}
