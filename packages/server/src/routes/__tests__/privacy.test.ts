import { englishMessages, LEGAL_DOCUMENTS } from '@wayover/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  getReviewPage,
  listStoredPhotoFiles,
} from '../../../../../test/support/communityFixtures';
import {
  createPopulatedUser,
  PRIVATE_STAY_NOTE,
} from '../../../../../test/support/populatedUser';
import { startTestServer } from '../../../../../test/support/testServer';
import { PERSONAL_TABLES } from '../../db/personalData';

/** Tables that refer to a personal table and hold nothing about a person. */
const IMPERSONAL_TABLES = ['moderation_cases'];

const server = await startTestServer({
  now: '2027-04-01T10:00:00Z',
  settings: { CONTACT_EMAIL: 'help@operator.example' },
});
afterAll(server.stop);

const person = await createPopulatedUser(server);

async function listTablesReferringTo(tableNames) {
  const { rows } = await server.db.raw(
    `SELECT conrelid::regclass::text AS name FROM pg_constraint
     WHERE contype = 'f' AND confrelid::regclass::text = ANY(?)
     UNION
     SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name ~ '(user_ids{0,1}|email)$'`,
    [tableNames]
  );
  return rows.map(row => row.name);
}

async function findTablesContaining(texts) {
  const tables = await server
    .db('pg_tables')
    .whereNotIn('schemaname', ['pg_catalog', 'information_schema']);
  const patterns = texts.map(text => `%${text}%`);
  const matchingNames = [];
  for (const { schemaname, tablename } of tables) {
    const match = await server
      .db(`${schemaname}.${tablename} as candidate`)
      .whereRaw('candidate::text LIKE ANY(?)', [patterns])
      .first();
    if (match) matchingNames.push(tablename);
  }
  return matchingNames;
}

describe('export', () => {
  const getExport = () => person.api.get('/v1/account/export').expect(200);

  test('PERSONAL_TABLES lists every table that refers to a user', async () => {
    const listedNames = Object.values(PERSONAL_TABLES).map(table => table.name);
    const unlistedNames = (await listTablesReferringTo(listedNames)).filter(
      name => ![...listedNames, ...IMPERSONAL_TABLES].includes(name)
    );
    expect(unlistedNames).toEqual([]);
  });

  test('every section has a row from createPopulatedUser', async () => {
    const { body } = await getExport();
    const emptySections = Object.keys(PERSONAL_TABLES).filter(
      name => name !== 'users' && body[name].length === 0
    );
    expect(emptySections).toEqual([]);
  });

  test('it contains what the user entered', async () => {
    const { body } = await getExport();
    expect(body).toMatchObject({
      user: { email: person.user.email, displayName: person.displayName },
      stays: [{ entryDate: '2027-03-01', note: PRIVATE_STAY_NOTE }],
      reports: [{ id: person.report.id, minutes: 40 }],
      reviews: [{ comment: person.review.comment }],
    });
  });

  test('it contains no code hash and identifies no other user', async () => {
    const { text } = await getExport();
    expect(text).not.toContain('codeHash');
    expect(text).not.toContain(person.other.user.id);
  });

  test('each listed photo can be read', async () => {
    const [photoId] = (await getExport()).body.photoIds;
    const { body } = await person.api.get(
      `/v1/account/export/photos/${photoId}`
    );
    const served = await server.guest.get(person.review.photoUrls[0]);
    expect(body.jpegBase64).toBe(served.body.toString('base64'));
  });
});

describe('deletion', () => {
  const traces = [
    person.user.id,
    person.user.email,
    person.displayName,
    person.report.id,
    person.reading.id,
    person.review.id,
    person.review.comment,
    PRIVATE_STAY_NOTE,
  ];
  const getEstimates = async () =>
    (await server.guest.get('/v1/estimates')).body.estimates;
  let estimatesBefore;

  beforeAll(async () => {
    estimatesBefore = await getEstimates();
    expect(await findTablesContaining(traces)).toEqual(
      expect.arrayContaining(
        Object.values(PERSONAL_TABLES).map(table => table.name)
      )
    );
    await person.api.delete('/v1/account').expect(204);
  });

  test('no table has a trace of the person', async () => {
    expect(await findTablesContaining(traces)).toEqual([]);
  });

  test('the photo store is empty', async () => {
    expect(await listStoredPhotoFiles(server)).toEqual([]);
  });

  test('the estimates are unchanged', async () => {
    expect(estimatesBefore).toMatchObject([{ minutes: 25 }]);
    expect(await getEstimates()).toEqual(estimatesBefore);
  });

  test("the person's rating leaves the average", async () => {
    expect(await getReviewPage(server.guest, person.crossingId)).toMatchObject({
      ratingCount: 1,
      averageRating: 2,
    });
  });

  test('the token stops working at once', async () => {
    await person.api.get('/v1/account/export').expect(401);
  });
});

describe('legal pages', () => {
  test.each(LEGAL_DOCUMENTS)(
    "/legal/%s has the app's text and the contact address",
    async name => {
      const { text } = await server.guest
        .get(`/legal/${name}`)
        .expect(200)
        .expect('Content-Type', /html/);
      for (const { heading } of englishMessages.legal[name].sections)
        expect(text).toContain(`<h2>${heading}</h2>`);
      expect(text).toContain('href="mailto:help@operator.example"');
    }
  );

  test('the text has no character that HTML would interpret', () => {
    expect(JSON.stringify(englishMessages.legal)).not.toMatch(/[<&]/);
  });
});
