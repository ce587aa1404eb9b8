/**
 * Plain JavaScript, because metro.config.js loads it without a compiler.
 * @param {string | undefined} apiUrl
 */
function assertReleaseApiUrl(apiUrl = '') {
  const isHttpsOrigin = apiUrl.startsWith('https://') && URL.canParse(apiUrl) && new URL(apiUrl).origin === apiUrl;
  if (!isHttpsOrigin) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL, in the environment or .env, to be an HTTPS origin ` +
        `without a trailing slash, such as https://api.example.com; received "${apiUrl}"`,
    );
  }
}

module.exports = { assertReleaseApiUrl };
