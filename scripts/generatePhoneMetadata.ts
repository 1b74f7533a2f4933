// Writes Turkey's part of libphonenumber-js's metadata, so that the app need not bundle every country's.
// Run it after updating that package: node --import=tsx scripts/generatePhoneMetadata.ts
import {writeFileSync} from 'node:fs';
import metadata from 'libphonenumber-js/metadata.max.json';

const turkishMetadata = {
  version: metadata.version,
  country_calling_codes: {90: ['TR']},
  countries: {TR: metadata.countries.TR},
  nonGeographic: {},
};

writeFileSync(
  'domain/contactRecognition/phoneMetadata.generated.json',
  `${JSON.stringify(turkishMetadata)}\n`,
);
