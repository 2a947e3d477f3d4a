import {flattenSections, groupByDay} from './listSections';

it('starts a new section at midnight in the given time zone', () => {
  const times = ['2027-01-12T05:00Z', '2027-01-12T04:59Z', '2027-01-11T05:00Z'];

  const sections = groupByDay(
    times,
    Date.parse,
    'America/New_York',
    Date.parse('2027-01-12T15:00Z'),
  );

  expect(sections).toEqual([
    {title: 'Today', items: ['2027-01-12T05:00Z']},
    {title: 'Yesterday', items: ['2027-01-12T04:59Z', '2027-01-11T05:00Z']},
  ]);
});

it('keeps an empty section only if it has a placeholder', () => {
  const sections = [
    {title: 'Waiting', items: [], placeholder: 'No one'},
    {title: 'Callbacks', items: []},
  ];

  const entries = flattenSections(sections, String);

  expect(entries.map(({key}) => key)).toEqual(['header:Waiting', 'placeholder:Waiting']);
});
