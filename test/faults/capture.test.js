import sharp from 'sharp';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {attachDocument, pickDocument} from '@redux/thunks/capture';
import {
  MEBIBYTE,
  attachPdf,
  findMedia,
  listJobs,
  listLocalFiles,
  setUpAssignedCase,
  setUpVisitedCase,
  takePhoto,
} from './support/officer';
import {calculateSha256, listStoredHashes} from './support/server';

const createImage = () =>
  sharp({create: {width: 8, height: 8, channels: 3, background: 'teal'}});

const attachBytes = async (phone, caseId, bytes) => {
  phone.controls.setNextDocument({bytes});
  const document = await phone.dispatch(pickDocument());
  return phone.dispatch(
    attachDocument({document, title: 'Sale deed', caseId, sessionId: null}),
  );
};

describe('a photo', () => {
  test('is refused before the first visit', async () => {
    const {phone, caseId} = await setUpAssignedCase();

    await expect(takePhoto(phone, caseId)).rejects.toMatchObject({
      code: 'visit_required',
    });
  });

  test.each(['files.moveIn', 'files.calculateSha256', 'storage.setMany'])(
    'is reported as unsaved after a failure of %s, and leaves nothing behind',
    async operation => {
      const {phone, caseId} = await setUpVisitedCase();
      const earlierFiles = listLocalFiles(phone);
      await phone.update({failingOperations: [operation]});

      await expect(takePhoto(phone, caseId)).rejects.toMatchObject({
        code: 'save_failed',
      });

      expect(phone.select(selectCaseMedia, caseId)).toHaveLength(2);
      expect(listJobs(phone)).toEqual([]);
      expect(listLocalFiles(phone)).toEqual(earlierFiles);
    },
  );

  test('that is saved leaves no temporary file', async () => {
    const {phone} = await setUpVisitedCase();

    expect(phone.controls.listTemporaryFiles()).toEqual([]);
  });
});

describe('a document', () => {
  test('of one byte more than 20 MB is refused', async () => {
    const {phone, caseId} = await setUpVisitedCase();

    await expect(
      attachPdf(phone, caseId, 20 * MEBIBYTE + 1),
    ).rejects.toMatchObject({code: 'file_too_large'});
    expect(phone.controls.listTemporaryFiles()).toEqual([]);
  });

  test.each([
    ['is empty', ''],
    ['is text', 'Not a PDF'],
    ['is a ZIP archive', 'PK\x03\x04'],
    ['is audio', 'RIFF0000WAVE'],
  ])('that %s is refused, whatever its name', async (_, content) => {
    const {phone} = await setUpVisitedCase();
    const bytes = new TextEncoder().encode(content);
    phone.controls.setNextDocument({name: 'Sale deed.pdf', bytes});

    await expect(phone.dispatch(pickDocument())).rejects.toMatchObject({
      code: 'file_type_mismatch',
    });
  });

  test.each(['png', 'jpeg', 'webp', 'gif'])(
    'in %s format reaches the server unchanged',
    async format => {
      const {phone, caseId} = await setUpVisitedCase();
      const bytes = await createImage().toFormat(format).toBuffer();

      const mediaId = await attachBytes(phone, caseId, bytes);

      expect(listStoredHashes(mediaId)).toEqual([calculateSha256(bytes)]);
    },
  );

  test('in HEIF format is converted to JPEG', async () => {
    const {phone, caseId} = await setUpVisitedCase();
    // sharp has no HEVC codec, so this is AV1 under the generic HEIF brand.
    const bytes = await createImage().avif().toBuffer();
    bytes.write('mif1', 8);

    const mediaId = await attachBytes(phone, caseId, bytes);

    expect(findMedia(phone, caseId, mediaId).mime).toBe('image/jpeg');
    expect(listStoredHashes(mediaId)).toHaveLength(1);
  });
});
