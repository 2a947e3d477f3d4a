import {formatCsv} from './formatCsv';

it('keeps a formula as text, also one with a line break', () => {
  expect(formatCsv([['=1+\n1', 'Ana', 2]])).toBe('\uFEFF"\'=1+\n1",Ana,2');
});
