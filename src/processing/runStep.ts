import { GpuLostError } from '@/async/onGpu';
import { getPage } from '@/db/pages';
import { advancePage } from '@/db/processing/pageStages';
import {
  beginStep,
  endPageStep,
  endPdfStep,
  type PageStep,
  type PdfStep,
  type Step,
} from '@/db/processing/steps';

import { pdfStep } from './pdfStep';
import type { QueueContext } from './QueueContext';
import { readStep } from './readStep';
import { renderStep } from './renderStep';

/** A step that crashes the app would otherwise do so again at every launch. */
const MOST_ATTEMPTS = 3;

const PAGE_STEPS = {
  toRender: { run: renderStep, failedStage: 'renderFailed' },
  toRead: { run: readStep, failedStage: 'readFailed' },
} as const;

type OnPageFailed = (error: unknown) => void;

function requireAttemptsLeft(attempt: number): void {
  if (attempt > MOST_ATTEMPTS) throw new Error('The app keeps dying in this step.');
}

async function runPageStep(
  context: QueueContext,
  step: PageStep,
  onPageFailed: OnPageFailed,
): Promise<void> {
  const { db } = context;
  const { clock, lifecycle } = context.services;
  const attempt = await db.writeQuietly((transaction) => beginStep(transaction, step));
  const page = await getPage(db, step.pageId);
  if (page?.stage !== step.kind) return;

  const { run, failedStage: stage } = PAGE_STEPS[step.kind];
  try {
    requireAttemptsLeft(attempt);
    await run(context, page);
  } catch (error) {
    // The system takes the GPU from an app in the background, which is not the page's fault.
    if (error instanceof GpuLostError || lifecycle.phase() === 'background') {
      return db.writeQuietly((transaction) => endPageStep(transaction, page.id));
    }
    await db.write((transaction) => advancePage(transaction, page, { stage }, clock.now()));
    onPageFailed(error);
  }
}

async function runPdfStep(context: QueueContext, step: PdfStep): Promise<void> {
  const { db } = context;
  const attempt = await db.writeQuietly((transaction) => beginStep(transaction, step));
  requireAttemptsLeft(attempt);
  try {
    await pdfStep(context, step.documentId);
  } finally {
    await db.writeQuietly((transaction) => endPdfStep(transaction, step.documentId));
  }
}

/** A page that fails is marked so. This rejects if a PDF fails, or if not even the mark is stored. */
export function runStep(
  context: QueueContext,
  step: Step,
  onPageFailed: OnPageFailed,
): Promise<void> {
  if (step.kind === 'toWritePdf') return runPdfStep(context, step);
  return runPageStep(context, step, onPageFailed);
}
