import {range} from 'es-toolkit';

import {MAX_DISPOSITION_COUNT, upsertDisposition} from './dispositions';
import type {Disposition} from './workspace';

function buildDisposition(id: string, overrides: Partial<Disposition> = {}): Disposition {
  return {id, label: id, isConversion: false, isArchived: false, ...overrides};
}

it('keeps the index of an edited disposition', () => {
  const dispositions = [buildDisposition('sale'), buildDisposition('resolved')];

  const result = upsertDisposition(dispositions, buildDisposition('sale', {label: 'Won'}));

  expect(result.map(({label}) => label)).toEqual(['Won', 'resolved']);
});

it.each([
  {code: 'dispositionLabelTaken', disposition: buildDisposition('other', {label: 'SALE'})},
  {code: 'lastDisposition', disposition: buildDisposition('sale', {isArchived: true})},
])('throws $code', ({code, disposition}) => {
  expect(() => upsertDisposition([buildDisposition('sale')], disposition)).toThrow(
    expect.objectContaining({code}),
  );
});

it('refuses a disposition beyond the limit', () => {
  const dispositions = range(MAX_DISPOSITION_COUNT).map(index => buildDisposition(`d${index}`));

  expect(() => upsertDisposition(dispositions, buildDisposition('extra'))).toThrow(
    expect.objectContaining({code: 'dispositionLimitReached'}),
  );
});
