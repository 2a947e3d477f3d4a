import {range} from 'es-toolkit';

const FIRST_NAMES = ['Zoë', 'Jürgen', 'Ana', 'Priya', 'Omar', 'Daniel', 'Mei'];
const LAST_NAMES = ['O’Brien', 'Müller', '"Ruiz, Jr."', 'Shah', 'Farouk'];

/** Returns rowCount distinct contacts. The numbers are only stored, never dialed or messaged. */
export function buildContactCsv(rowCount: number): string {
  const lines = range(rowCount).map(index =>
    [
      FIRST_NAMES[index % FIRST_NAMES.length],
      LAST_NAMES[index % LAST_NAMES.length],
      `+49 30 23125${String(index).padStart(5, '0')}`,
      `person${index}@mail.example`,
      `Alder Freight ${index % 100}`,
      index % 50 === 0 ? 'yes' : 'no',
    ].join(','),
  );
  return ['First Name,Last Name,Phone,Email,Company,Opted out', ...lines].join('\r\n');
}
