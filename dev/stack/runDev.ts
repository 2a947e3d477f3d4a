import {PHONE_METRO_PORT} from '../devConfig';
import {ensureSeedData} from './ensureSeedData';
import {readDevConfig} from './environment';
import {formatTable} from './formatTable';
import {startLivePreview, startPhoneMetro} from './metro';
import {assertPortsFree} from './ports';
import {exitWithError, installShutdownHandlers} from './shutdown';
import {startStack, type Stack} from './startStack';
import {TEST_LOGINS, TEST_PASSWORD} from '../seed/testLogins';

function formatSummary({config: {ports, urls}, publicHost}: Stack): string {
  const addressRows = [
    ['Dev console', urls.console],
    ['App preview', urls.preview],
    ['Second preview', urls.secondPreview],
    ['Metro for phones', `${publicHost}:${PHONE_METRO_PORT}`],
    ['Auth emulator', `${publicHost}:${ports.auth}`],
    ['Firestore emulator', `${publicHost}:${ports.firestore}`],
    ['Functions emulator', `${publicHost}:${ports.functions}`],
    ['Fake carrier', `${publicHost}:${ports.carrier}`],
  ];
  return [
    'Dialtide is ready.',
    formatTable(addressRows),
    `Logins (password: ${TEST_PASSWORD})`,
    formatTable(TEST_LOGINS.map(({email, description}) => [email, description])),
    'Press Ctrl-C to stop.',
  ].join('\n\n');
}

async function main(): Promise<void> {
  await assertPortsFree({Metro: PHONE_METRO_PORT});
  console.log('Starting the emulators and bundling the app…');
  const stack = await startStack({
    config: readDevConfig(),
    publicHost: process.env.DIALTIDE_HOST,
    carrierSpeech: 'espeak',
    appServers: [startPhoneMetro, startLivePreview],
  });
  console.log('Seeding…');
  await ensureSeedData(stack.config);
  console.log(`\n${formatSummary(stack)}`);
}

installShutdownHandlers();
main().catch(exitWithError);
