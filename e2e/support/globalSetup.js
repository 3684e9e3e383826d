import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreview} from '../../dev/preview/startPreview.js';
import {connectDatabase} from '../../server/src/database/connect.js';

/** Builds the preview once for all tests, and returns the teardown function. */
const setUpTests = async () => {
  // A missing database fails once here, instead of in every test.
  await (await connectDatabase()).destroy();

  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'doorstep-preview-'),
  );
  await buildPreview(outputDirectory);
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, {recursive: true});
};

export default setUpTests;
