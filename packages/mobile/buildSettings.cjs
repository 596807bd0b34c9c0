// The environment variables that Babel writes into the bundle, and the rule that
// a release build applies to them. docs/phone-builds.md describes each.

const INLINED_SETTINGS = ['WAYOVER_API_URL', 'WAYOVER_GOOGLE_MAPS_KEY'];

function assertReleaseSettings({ WAYOVER_API_URL = '' }) {
  if (
    !/^https:\/\/[^\s?#]+$/.test(WAYOVER_API_URL) ||
    !URL.canParse(WAYOVER_API_URL)
  ) {
    throw new Error(
      `A release build needs WAYOVER_API_URL to be an HTTPS URL such as https://api.example.com, but it is "${WAYOVER_API_URL}".`
    );
  }
}

module.exports = { INLINED_SETTINGS, assertReleaseSettings };
