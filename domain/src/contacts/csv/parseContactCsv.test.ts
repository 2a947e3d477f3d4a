import {parseContactCsv} from './parseContactCsv';

function parseLines(...lines: string[]) {
  return parseContactCsv(lines.join('\n'), {defaultCountry: 'US'});
}

function parseContact(header: string, row: string) {
  return parseLines(header, row).contacts[0];
}

describe('phone numbers', () => {
  it('imports every row when a byte order mark precedes a first column named Phone', () => {
    const {contacts} = parseLines('\uFEFFPhone,Name', '4155550132,Zoë', '2125550147,Ana');

    expect(contacts.map(({phone}) => phone)).toEqual(['+14155550132', '+12125550147']);
  });

  it.each([
    ['(415) 555-0132', '+14155550132'],
    ['415.555.0132 ext. 4', '+14155550132'],
    ['14155550132.0', '+14155550132'],
    ['0049 171 3920012', '+491713920012'],
    ['491713920012', '+491713920012'],
    ["'+49 171 3920012", '+491713920012'],
    ['+44 (0)20 7946 0321', '+442079460321'],
    ['4155550132 ::: 4155550199', '+14155550132'],
  ])('reads %s as %s', (text, expectedPhone) => {
    expect(parseContact('Phone', text)?.phone).toBe(expectedPhone);
  });

  it.each([
    ['its header', 'Home Phone,Mobile Phone', '4155550100,4155550132'],
    [
      'its label',
      'Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
      'Work,4155550100,Mobile,4155550132',
    ],
    ['its type', 'Phone,Other Phone', '+442079460321,4155550132'],
  ])('prefers the mobile number by %s', (_evidence, header, row) => {
    expect(parseContact(header, row)?.phone).toBe('+14155550132');
  });

  it('takes another number when the mobile is invalid', () => {
    expect(parseContact('Mobile,Phone', '555,4155550132')?.phone).toBe('+14155550132');
  });

  it('refuses a file whose only numbers are ids, faxes and assistants', () => {
    expect(() =>
      parseLines('Record ID,Fax,AssistantPhone', '4155550111,4155550112,4155550113'),
    ).toThrow(expect.objectContaining({code: 'csvNoPhoneColumn'}));
  });

  it.each([
    ['Ana,', 'missingPhone'],
    ['Ana,555-01', 'invalidPhone'],
    ['Ana,4.42079E+11', 'scientificNotation'],
    ['Ana,4.1555501E+32', 'scientificNotation'],
    ['Ruiz, Ana,2125550147', 'extraCells'],
  ])('rejects the row %j for %s', (row, reason) => {
    expect(parseLines('Name,Phone', row)).toMatchObject({
      contacts: [],
      rejectedRows: [{rowNumber: 2, reason}],
    });
  });
});

describe('other values', () => {
  it.each([
    ['Ana de la Cruz', 'Ana', 'de la Cruz'],
    ['Ruiz, Ana', 'Ana', 'Ruiz'],
    ['Ana Ruiz, Jr.', 'Ana', 'Ruiz, Jr.'],
  ])('splits the full name %j', (fullName, firstName, lastName) => {
    expect(parseContact('Name,Phone', `"${fullName}",2125550147`)).toMatchObject({
      firstName,
      lastName,
    });
  });

  it('reads Name as the first name beside a Surname column', () => {
    expect(parseContact('Name,Surname,Phone', 'Ana,Ruiz,2125550147')).toMatchObject({
      firstName: 'Ana',
      lastName: 'Ruiz',
    });
  });

  it('reads Name as the last name beside a Vorname column', () => {
    expect(parseContact('Name,Vorname,Handy', 'Ruiz,Ana,2125550147')).toMatchObject({
      firstName: 'Ana',
      lastName: 'Ruiz',
    });
  });

  it('does not repeat a first name that the full name includes', () => {
    expect(parseContact('Name,First name,Phone', 'Ana Ruiz,Ana,2125550147')?.lastName).toBe('Ruiz');
  });

  it('imports a row without its invalid email address and reports the value', () => {
    expect(parseLines('Phone,Email', '2125550147,ana@')).toMatchObject({
      contacts: [{email: null}],
      ignoredValues: [{rowNumber: 2, reason: 'invalidEmail', value: 'ana@'}],
    });
  });

  it('adds the import tag to the tags of the row', () => {
    const {contacts} = parseContactCsv('Phone,Labels\n2125550147,VIP ::: * myContacts', {
      defaultCountry: 'US',
      tag: ' Spring ',
    });

    expect(contacts[0]?.tags).toEqual(['spring', 'vip']);
  });
});

describe('consent', () => {
  it.each([
    ['SMS Opt-Out', 'TRUE', true],
    ['Unsubscribed', '2026-03-01', true],
    ['Opted out', 'No', false],
    ['Opted out', '', false],
    ['Accepts SMS Marketing', 'no', true],
    ['Accepts SMS Marketing', 'yes', false],
    ['HasOptedOutOfEmail', 'true', false],
  ])('reads %s = %j as optOutSms %s', (header, value, expected) => {
    expect(parseContact(`Phone,${header}`, `2125550147,${value}`)?.optOutSms).toBe(expected);
  });

  it('applies "Do not contact" to both calls and messages', () => {
    expect(parseContact('Phone,Do not contact', '2125550147,x')).toMatchObject({
      optOutSms: true,
      doNotCall: true,
    });
  });

  it('keeps an opt-out from a second opt-out column', () => {
    expect(parseContact('Phone,SMS opt out,Do not contact', '2125550147,no,yes')?.optOutSms).toBe(
      true,
    );
  });
});

describe('rows that share a number', () => {
  it('become one contact with the first non-empty values', () => {
    expect(
      parseLines('First name,Phone,Company', 'Ana,2125550147,', 'Anita,+1 212 555 0147,Acme'),
    ).toMatchObject({
      contacts: [{firstName: 'Ana', company: 'Acme'}],
      duplicateCount: 1,
    });
  });

  it('keep the opt-out of any of them', () => {
    const {contacts} = parseLines(
      'Phone,Opt out',
      '2125550147,no',
      '2125550147,yes',
      '2125550147,no',
    );

    expect(contacts[0]?.optOutSms).toBe(true);
  });
});
