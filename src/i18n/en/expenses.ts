export const expenses = {
  scan: "Scan a receipt",
  export: "Export",
  search: "Search vendors",
  layout: {
    label: "Layout",
    list: "List",
    grid: "Grid",
  },
  drafts: {
    title: "Drafts",
    unnamed: "New receipt",
    waiting: "Waiting to be read",
    held: "Over the free limit",
    rejected: "Could not be read",
  },
  filter: {
    title: "Filter",
    activeLabel: "Filter, %{count} active",
    active: "Active filters",
    categories: "Categories",
    period: "Period",
    periods: {
      thisMonth: "This month",
      lastMonth: "Last month",
      thisYear: "This year",
      lastYear: "Last year",
    },
    from: "From",
    to: "To",
    fromDay: "From %{day}",
    toDay: "Until %{day}",
    remove: "Remove filter: %{name}",
    clear: "Clear",
    show: {
      one: "Show %{count} expense",
      other: "Show %{count} expenses",
    },
  },
  selection: {
    start: "Select",
    end: "End selection",
    count: {
      one: "%{count} selected",
      other: "%{count} selected",
    },
    selectAll: "Select all",
    deselectAll: "Deselect all",
  },
  changeCategory: {
    title: "Change category",
    confirm: {
      one: "Change %{count} expense",
      other: "Change %{count} expenses",
    },
    draftsExcluded: "Drafts are left out. They get their category when you review them.",
    done: "Category changed",
  },
  delete: {
    title: {
      one: "Delete %{count} expense?",
      other: "Delete %{count} expenses?",
    },
    message: {
      one: "Its receipt will be deleted too. This cannot be undone.",
      other: "Their receipts will be deleted too. This cannot be undone.",
    },
  },
  empty: {
    title: "No expenses yet",
    message: "Scan your first receipt, and Plumslip fills in the details.",
  },
  noMatch: {
    title: "No matching expenses",
    message: "Check the spelling, or try fewer filters.",
    clear: "Clear search and filters",
  },
};
