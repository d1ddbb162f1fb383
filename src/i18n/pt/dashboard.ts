import type { dashboard as english } from "@/src/i18n/en/dashboard";

export const dashboard: typeof english = {
  month: {
    previous: "Mês anterior",
    next: "Próximo mês",
    choose: "Escolha um mês",
    label: "Mês: %{month}",
    previousYear: "Ano anterior",
    nextYear: "Ano seguinte",
    current: "Este mês",
  },
  spent: "Total gasto",
  spentSoFar: "Gasto até agora",
  change: {
    more: "%{percentage} a mais que em %{month}",
    less: "%{percentage} a menos que em %{month}",
    same: "Quase o mesmo que em %{month}",
  },
  actions: {
    scan: "Escanear",
  },
  drafts: {
    title: {
      one: "%{count} rascunho pendente",
      other: "%{count} rascunhos pendentes",
    },
    message: "Rascunhos só contam depois de salvos.",
  },
  otherMonth: {
    title: "Salvo em %{month}",
  },
  categories: {
    title: "Por categoria",
    taxIncluded: "Impostos incluídos",
  },
  trend: "Evolução em seis meses",
  recentlySaved: "Salvas recentemente",
  latestInMonth: "Últimas de %{month}",
  seeAll: "Ver tudo",
  empty: {
    title: "Nenhuma despesa neste mês",
    message: "Escaneie um recibo para ver para onde vai seu dinheiro.",
  },
};
