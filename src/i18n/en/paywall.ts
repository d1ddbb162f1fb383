export const paywall = {
  title: "Plumslip Pro",
  pitch: {
    overline: "Go further",
    title: "Your books, without limits",
    message: "Free includes %{scans} scans, %{exports} exports and %{invoices} invoices a month.",
  },
  limit: {
    overline: "Monthly limit",
    scans: "You have used your %{limit} free scans",
    exports: "You have used your %{limit} free exports",
    invoices: "You have used your %{limit} free invoices",
    reset: "The count resets on %{date}.",
  },
  benefits: {
    scans: "Unlimited scans",
    priority: "Priority processing",
    documents: "Unlimited Excel exports and invoices",
    noAds: "No ads",
  },
  choosePlan: "Plan",
  yearly: {
    name: "Yearly",
    billing: "Billed once a year",
    terms: "%{price} a year. Renews automatically until you cancel in your store account.",
  },
  monthly: {
    name: "Monthly",
    billing: "Billed every month",
    terms: "%{price} a month. Renews automatically until you cancel in your store account.",
  },
  saving: "Save %{percent}%",
  subscribe: "Subscribe",
  plansUnavailable: {
    title: "The store cannot be reached",
    message: "Check your connection to see the prices.",
  },
  restore: "Restore purchase",
  manage: "Manage subscription",
  outcome: {
    purchased: "Welcome to Pro",
    cancelled: "Purchase cancelled. You were not charged.",
    pending: "Your payment is pending. Pro starts once the store confirms it.",
    failed: "The store could not complete the purchase. Try again.",
    unreachable: "The store cannot be reached. Check your connection and try again.",
    restored: "Pro has been restored",
    notFound: "This store account has no active subscription.",
  },
  ad: {
    label: "Ad",
    message: "Unlimited scans, exports and invoices, and no ads.",
  },
};
