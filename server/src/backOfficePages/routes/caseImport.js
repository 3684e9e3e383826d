import {Router} from 'express';
import multer from 'multer';
import {errors} from '../../errors.js';
import {
  IMPORT_COLUMNS,
  IMPORT_TEMPLATE,
} from '../../services/caseImport/columns.js';
import {importCases} from '../../services/caseImport/importCases.js';
import {
  createFileTooLargeError,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
} from '../../services/caseImport/readRows.js';
import {renderPage} from '../rendering.js';

const receiveFile = multer({
  limits: {fileSize: MAX_IMPORT_BYTES, files: 1, fields: 1},
}).single('file');

/** Sets `request.file`, or `request.isFileTooLarge`, which the page reports after the CSRF check. */
export const parseImportFile = (request, response, next) =>
  receiveFile(request, response, error => {
    request.isFileTooLarge = error?.code === 'LIMIT_FILE_SIZE';
    const isMalformed = error && !request.isFileTooLarge;
    next(isMalformed ? errors.invalidRequest(error.message) : undefined);
  });

const getFileBytes = ({file, isFileTooLarge}) => {
  if (isFileTooLarge) {
    throw createFileTooLargeError();
  }
  if (!file) {
    throw errors.invalidImport([
      {rowNumber: null, column: null, message: 'Choose a CSV file.'},
    ]);
  }
  return file.buffer;
};

const renderImportPage = (response, data = {}) =>
  renderPage(response, 'caseImport', {
    columns: IMPORT_COLUMNS,
    maxRowCount: MAX_IMPORT_ROWS,
    maxMegabytes: MAX_IMPORT_MEGABYTES,
    ...data,
  });

export const createCaseImportRouter = context => {
  const router = Router();

  router.get('/', (_request, response) => renderImportPage(response));

  router.get('/template.csv', (_request, response) => {
    response.attachment('doorstep-cases.csv').send(IMPORT_TEMPLATE);
  });

  // No redirect follows, since sending the same file again changes nothing.
  router.post('/', async (request, response) => {
    try {
      const bytes = getFileBytes(request);
      const result = await importCases(context, request.actor, bytes);
      renderImportPage(response, {result});
    } catch (error) {
      if (error.code !== 'invalid_import') {
        throw error;
      }
      renderImportPage(response.status(error.status), error.details);
    }
  });

  return router;
};
