import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { launchChromium, servePreview } from './preview';
import { readPdf } from '../support/pdf/readPdf';

const INVOICE = join(__dirname, '../../dev/samples/invoice.jpg');
const PHONE = { width: 390, height: 844 };
const STEP_TIMEOUT_MS = 100_000;
const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

let server: Awaited<ReturnType<typeof servePreview>>;
let browser: Browser;
let page: Page;
const requested: string[] = [];

const tap = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function openFromSearch(word: string): Promise<void> {
  await page.goto(`${server.url}/search`);
  await page.getByRole('textbox', { name: 'Search' }).fill(word);
  await page.getByText('Lavender seedlings').click();
}

beforeAll(async () => {
  browser = await launchChromium();
  server = await servePreview();
  const context = await browser.newContext({ viewport: PHONE });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  context.on('request', (request) => requested.push(request.url()));
  page = await context.newPage();

  await page.goto(server.url, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  await page.getByText('No scans yet').waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
  await tap('Scan');
  const picker = page.waitForEvent('filechooser');
  await tap('Import photo');
  await (await picker).setFiles(INVOICE);
  await tap('Save');
  await page.getByText('Filed in Invoices').waitFor();
}, FIRST_BUNDLE_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  server?.stop();
});

test('an imported photo is found by a word on it, after a reload', async () => {
  await openFromSearch('lavender');

  expect(await page.getByText(/^Page \d+ of/).textContent()).toBe('Page 1 of 1');
});

test('the shared PDF holds that word', async () => {
  await openFromSearch('lavender');
  await tap('Share');

  const download = page.waitForEvent('download');
  await tap('Share PDF');

  const pdf = readPdf(readFileSync(await (await download).path()));
  expect(pdf.pages[0].text).toContain('Lavender');
});

test('no request left localhost', () => {
  const hosts = requested
    .filter((url) => url.startsWith('http'))
    .map((url) => new URL(url).hostname);

  expect([...new Set(hosts)]).toEqual(['localhost']);
});
