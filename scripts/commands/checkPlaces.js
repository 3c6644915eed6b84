import { Command } from 'commander';

import { readPlaceFile } from '../../functions/src/spot/readPlaceFile.js';

function formatPlace({ name, category, lat, lng }) {
  return `${lat.toFixed(6)}  ${lng.toFixed(6)}  ${category.padEnd('residential'.length)}  ${name}`;
}

export const checkPlacesCommand = new Command('check-places')
  .description('validate a place file and print its places in WGS-84')
  .argument('<file>', '.xlsx or UTF-8 CSV file with name, category, lat, lng and datum columns')
  .action(async (filePath) => {
    const { places, duplicateCount } = await readPlaceFile(filePath);
    console.log(places.map(formatPlace).join('\n'));
    console.log(`Places read: ${places.length}. Repeated rows ignored: ${duplicateCount}.`);
  });
