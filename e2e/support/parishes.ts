export async function storeMyParish(page, myParishId) {
  await page.addInitScript(
    (value) => window === top && (localStorage.myParish ??= value),
    JSON.stringify({ version: 1, state: { myParishId } }),
  );
}

/** Places the phone in Tomaszów Lubelski. */
export async function grantLocation(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 50.4535, longitude: 23.4115 });
}

export async function denyLocation(page) {
  // Chromium denies every permission that is absent from an explicit list.
  await page.context().grantPermissions([]);
}

/** Answers the fixtures' stream URLs with a local page. */
export async function serveStreamPage(page) {
  await page.route('https://transmisja.example.org/**', (route) =>
    route.fulfill({
      contentType: 'text/html; charset=utf-8',
      body: '<html lang="pl"><title>Transmisja</title><body style="margin: 0; height: 100vh; display: grid; place-items: center; background: black; color: white; font-family: sans-serif">Obraz z kamery</body></html>',
    }),
  );
}
