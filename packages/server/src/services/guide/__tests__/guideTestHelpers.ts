// Reads the guide through the API, and restores the shipped data between tests.

import { seedGuide } from '../seedGuide';

export async function resetGuide(server) {
  await server.db.raw(
    'DELETE FROM feed_statuses; DELETE FROM rates; DELETE FROM fuel_prices; DELETE FROM country_corrections; DELETE FROM countries'
  );
  await seedGuide(server.context);
}

export async function fetchRate(server, quote) {
  const { body } = await server.guest.get('/v1/rates').expect(200);
  return body.rates.find(rate => rate.quote === quote);
}

export async function fetchCountry(server, iso2) {
  const { body } = await server.guest.get('/v1/countries').expect(200);
  return body.countries.find(country => country.iso2 === iso2);
}
