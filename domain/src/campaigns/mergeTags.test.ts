import {estimateTotalSegments, renderMergeTags} from './mergeTags';

const ana = {firstName: 'Ana', lastName: 'Ruiz', company: 'Ruiz Interiors'};
const unnamedContact = {firstName: ' ', lastName: '', company: null};

describe('renderMergeTags', () => {
  it('fills in each tag', () => {
    expect(renderMergeTags('{first_name} {last_name}, {company}', ana)).toBe(
      'Ana Ruiz, Ruiz Interiors',
    );
  });

  it('uses the default fallbacks for empty values', () => {
    expect(renderMergeTags('Hi {first_name} {last_name}, how is {company}?', unnamedContact)).toBe(
      'Hi there, how is your company?',
    );
  });

  it('prefers the fallback that the tag names', () => {
    expect(renderMergeTags('Hallo {first_name|zusammen}', unnamedContact)).toBe('Hallo zusammen');
  });

  it('inserts values literally', () => {
    const contact = {...ana, firstName: '$& {company}'};

    expect(renderMergeTags('Hi {first_name}', contact)).toBe('Hi $& {company}');
  });
});

describe('estimateTotalSegments', () => {
  const body = `{first_name} ${'a'.repeat(100)}`;
  const sample = [ana, {...ana, firstName: 'Zoë'}];

  it('counts the extra segment that a recipient’s name forces', () => {
    expect(estimateTotalSegments(body, sample, 2)).toBe(3);
  });

  it('scales the sample to the audience', () => {
    expect(estimateTotalSegments(body, sample, 1000)).toBe(1500);
  });
});
