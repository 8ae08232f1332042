import type { Page } from '@playwright/test';

export async function startTicTacToe(page: Page, opponent: string): Promise<void> {
  await page.getByRole('button', { name: 'إكس أو' }).first().click();
  await page.getByRole('button', { name: opponent }).click();
}

/** Waits for the player's turn. Rows and columns count from 1. */
export async function markCell(page: Page, row: number, column: number): Promise<void> {
  await page.getByRole('button', { name: `الصف ${row}، العمود ${column}: فاضية` }).click();
}
