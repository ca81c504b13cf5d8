import path from 'node:path';

import { today } from '@internationalized/date';
import { CITIES } from '@workday-alarm/holiday-api';

import { exitWithError } from './exit-with-error';
import { loadHolidayTable } from './holiday-table';
import { DEFAULT_DATA_DIRECTORY, readSettings } from './settings';
import { getCoverage, listRegionGaps, listUpcomingUnconfirmedRows } from './table-report';

function printReport(): void {
  const { dataDirectory } = readSettings(process.env, DEFAULT_DATA_DIRECTORY);
  const table = loadHolidayTable(dataDirectory);
  const currentDate = today('Australia/Sydney');

  console.log(`The table is valid: ${table.length} rows for ${CITIES.length} cities.\n\nConfirmed rows:`);
  console.table(getCoverage(table, currentDate));
  console.log(`Regions without a row in a covered year: ${listRegionGaps(table).join(', ') || 'none'}`);

  console.log(`\nUnconfirmed in the 12 months from ${currentDate.toString()}:`);
  console.table(
    listUpcomingUnconfirmedRows(table, currentDate).map((row) => ({
      id: row.id,
      date: row.date ?? 'not announced',
      'last known date': row.lastKnownDate ?? 'none',
      location: path.basename(row.location),
    })),
  );
}

try {
  printReport();
} catch (error) {
  exitWithError(error);
}
