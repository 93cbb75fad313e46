export const labels = {
  title: "Print labels",
  printOne: "Print label",
  description: "QR labels on A4 or Letter label sheets",
  documentTitle: "Labels",
  search: { material: "Find items to label", equipment: "Find equipment to label" },
  selectAll: "Select all",
  selectedCount: "Selected: {{selectedCount, integer}}",
  limitReached:
    "One PDF holds up to {{max, integer}} labels. Print these, then search for the rest.",
  emptyTitle: "Nothing to label yet",
  emptyMessage: {
    material: "Add items to the inventory, then print their labels here.",
    equipment: "Add equipment, then print its labels here.",
  },
  summary: "Labels: {{labelCount, integer}} · Sheets: {{sheetCount, integer}}",
  sheet: "Label sheet",
  sheets: { a4: "A4, 21 labels", letter: "Letter, 30 labels" },
  sheetHints: { a4: "63.5 × 38.1 mm, like Avery L7160", letter: "2⅝ × 1 in, like Avery 5160" },
  partlyUsed: "The first sheet is partly used",
  startPosition: "First free label",
  position: "Label {{position, integer}}",
  printHint: "Print at actual size (100%), not fit to page.",
};
