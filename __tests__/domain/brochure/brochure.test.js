import * as fc from 'fast-check';

import {
  MAX_BROCHURE_SIZE_BYTES,
  assertBrochureFile,
  getBrochureFileName,
  getBrochureTitle,
} from '../../../domain/brochure/brochure.js';

function validateFile(header, sizeBytes = header.length) {
  assertBrochureFile({ name: 'Plans.pdf', sizeBytes }, Buffer.from(header));
}

describe('assertBrochureFile', () => {
  test.each([
    ['an empty file', '', 0, 'brochure:emptyFile'],
    ['a ZIP archive named as a PDF', 'PK\x03\x04', 5000, 'brochure:notPdf'],
    ['a PDF one byte over 30 MB', '%PDF-1.7', MAX_BROCHURE_SIZE_BYTES + 1, 'brochure:tooLarge'],
  ])('refuses %s by name', (description, header, sizeBytes, reason) => {
    expect(() => validateFile(header, sizeBytes)).toThrow(
      expect.objectContaining({ reason, details: { name: 'Plans.pdf' } }),
    );
  });

  test('accepts a PDF of exactly 30 MB', () => {
    expect(() => validateFile('%PDF-1.7', MAX_BROCHURE_SIZE_BYTES)).not.toThrow();
  });

  test('accepts a header after a byte order mark', () => {
    expect(() => validateFile('\ufeff%PDF-1.4')).not.toThrow();
  });
});

test.each([
  ['Floor plans.PDF', 'Floor plans'],
  ['户型图 v1.2', '户型图 v1.2'],
  ['.pdf', 'PDF'],
  [`${'a'.repeat(119)}🏠.pdf`, 'a'.repeat(119)],
])('derives the title of the file %j', (fileName, expectedTitle) => {
  expect(getBrochureTitle(fileName)).toBe(expectedTitle);
});

describe('getBrochureFileName', () => {
  test.each([
    ['湖景苑 户型图（二期）', '湖景苑 户型图（二期）.pdf'],
    ['Prices 1/2: 5% off?', 'Prices 1 2 5 off.pdf'],
    ['../../session', 'session.pdf'],
    ['???', 'PDF.pdf'],
  ])('converts %j', (title, expectedName) => {
    expect(getBrochureFileName(title)).toBe(expectedName);
  });

  test('stays within 255 bytes', () => {
    const titles = fc.string({
      unit: fc.constantFrom('楼', '𠮷', 'a'),
      minLength: 100,
      maxLength: 120,
    });

    fc.assert(
      fc.property(titles, (title) => {
        expect(Buffer.byteLength(getBrochureFileName(title))).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});
