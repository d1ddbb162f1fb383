export const dashboard = {
  month: {
    previous: "Previous month",
    next: "Next month",
    choose: "Choose a month",
    label: "Month: %{month}",
    previousYear: "Earlier year",
    nextYear: "Later year",
    current: "This month",
  },
  spent: "Total spent",
  spentSoFar: "Spent so far",
  change: {
    more: "%{percentage} more than in %{month}",
    less: "%{percentage} less than in %{month}",
    same: "About the same as in %{month}",
  },
  actions: {
    scan: "Scan",
  },
  drafts: {
    title: {
      one: "%{count} draft is waiting",
      other: "%{count} drafts are waiting",
    },
    message: "Drafts count once you save them.",
  },
  otherMonth: {
    title: "Saved in %{month}",
  },
  categories: {
    title: "By category",
    taxIncluded: "Tax included",
  },
  trend: "Six-month trend",
  recentlySaved: "Recently saved",
  latestInMonth: "Latest in %{month}",
  seeAll: "See all",
  empty: {
    title: "No expenses this month",
    message: "Scan a receipt to see where your money goes.",
  },
};
