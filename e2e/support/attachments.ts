import type { Page } from '@playwright/test';

import { pressButton } from './test';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

/** Presses the button that opens a picker, and chooses a file with `content` in it. */
export async function chooseFile(page: Page, buttonName: string, name: string, content: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/png';
  await (await chooser).setFiles({ name, mimeType, buffer: content });
}
