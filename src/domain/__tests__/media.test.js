import {detectMimeType} from '../media';

test.each([
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['GIF89a', 'image/gif'],
  ['RIFF\n\0\0\0WEBP', 'image/webp'],
  ['RIFF\n\0\0\0WAVE', 'audio/wav'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x1cftypM4A ', 'audio/mp4'],
  ['\0\0\0\x1cftypisom', 'audio/mp4'],
  ['%PDF-1.7', 'application/pdf'],
  ['\r\n%PDF-1.4', 'application/pdf'],
  ['<svg xmlns=', null],
  ['', null],
])('detects the header %j as %s', (header, expected) => {
  expect(detectMimeType(Buffer.from(header, 'latin1'))).toBe(expected);
});
