import type { CityFinder, CityTable } from './cityTable';
import { findCities } from './findCities';

export type { City, CityFinder } from './cityTable';

/** The table is evaluated on the first call, which keeps it out of start-up. */
export async function loadCityFinder(): Promise<CityFinder> {
    // Not import(), which Jest cannot run.
    const table: CityTable = require('./cities.generated.json');
    return (query) => findCities(table, query);
}
