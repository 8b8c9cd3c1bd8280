// The first test that imports the routes or launches a browser also pays for a cold transform cache.
const TEST_TIMEOUT_MS = 300_000;

jest.setTimeout(TEST_TIMEOUT_MS);
