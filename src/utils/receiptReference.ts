/** Returns the short code that joins the form, the bill pages and the mail. */
export function getReference(receiptId: string): string {
  return receiptId.slice(0, 8).toUpperCase();
}
