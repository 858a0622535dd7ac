export const LETTER_TITLE = /List biskupa do diecezjan/;
export const PILGRIMAGE_TITLE = /Pieszo na Jasną Górę/;

/** Returns the app's path of the fixture in `/articles` or `/events` whose title matches. */
export async function findPath(api, listPath, title) {
  const { items } = await (await api.get(listPath)).json();
  return `${listPath}/${items.find((item) => title.test(item.title)).id}`;
}
