/** Fifty pages. It stands apart from the sheet, which loads the PDF library. */
export const mostLabels = 400;
