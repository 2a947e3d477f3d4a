import {deriveContactFields, parseSearchTerms} from './contactSearch';

const ZOE = {firstName: 'Zoë', lastName: 'O’Brien', company: 'Alder Labs', phone: '+442079460321'};

function matchesQuery(query: string, contact = ZOE): boolean {
  const {searchPrefixes} = deriveContactFields(contact);
  return parseSearchTerms(query).every(term => searchPrefixes.includes(term));
}

// prettier-ignore
const MATCHING_QUERIES = [
  'zoe', 'ZO', "o'bri", 'brien', 'obrien zoë', 'alder',
  '+44 20 79', '020 7946', '0044 20', '+44 (0)20 7946 0321', '0321',
];

it.each(MATCHING_QUERIES)('finds a contact by %j', query => {
  expect(matchesQuery(query)).toBe(true);
});

it.each(['zoey', 'zoe smith', '020 7947'])('does not find that contact by %j', query => {
  expect(matchesQuery(query)).toBe(false);
});

it.each(['Иванова', 'Wolfeschlegelsteinhausen'])('finds the last name %s', lastName => {
  expect(matchesQuery(lastName, {...ZOE, lastName})).toBe(true);
});

it('sorts a contact without a name after one with a name', () => {
  const {sortName} = deriveContactFields({...ZOE, firstName: '', lastName: ''});

  expect([sortName, 'zoe obrien'].sort()[0]).toBe('zoe obrien');
});
