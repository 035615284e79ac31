// The app's tests are compiled without Node's types.
const { readFileSync } = jest.requireActual<{
  readFileSync(path: string, encoding: 'base64'): string;
}>('node:fs');

/** FileStorage.readFont for Jest. */
export async function readFont(family: string): Promise<string> {
  return readFileSync(`assets/fonts/${family}.ttf`, 'base64');
}
