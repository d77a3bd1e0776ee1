import { addMilliseconds } from 'date-fns/addMilliseconds';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { createFakeIphone, type FakeIphone } from '@/test/fakes/iphone';

const TICK_MS = 250;

/** The preview's picker always ticks the first two. */
export const MADE_UP_APPS = ['Chatter', 'Gem Drop', 'Bus Times'];

/** Every photo in the preview. A file's path is appended as the URL's fragment. */
const PHOTO = `data:image/svg+xml;base64,${btoa(`
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">
    <path fill="#DDE8EE" d="M0 0h300v400H0z"/><path fill="#B08968" d="M0 310h300v90H0z"/>
    <path fill="#4C8B5B" d="M150 250C70 230 60 150 75 120c50 20 70 70 75 130C125 170 135 100 160 70c25 50 15 120-10 180 15-60 45-95 90-105 0 50-30 95-90 105z"/>
    <path fill="#C9603F" d="M100 245h100l-14 100h-72z"/>
  </svg>`)}#/`;

/** A newly installed phone whose clock runs by itself. Reloading the page starts another. */
export async function startPreviewIphone(): Promise<FakeIphone> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const iphone = createFakeIphone(new Database(), new Date());
  iphone.camera.disk.root = PHOTO;
  iphone.screenTime.picker.choice = MADE_UP_APPS.slice(0, 2);

  let lastTick = Date.now();
  setInterval(() => {
    const elapsed = Date.now() - lastTick;
    lastTick += elapsed;
    void iphone.clock.advanceTo(addMilliseconds(iphone.clock.now(), elapsed));
  }, TICK_MS);
  return iphone;
}
