import type { dashboard as english } from "@/src/i18n/en/dashboard";

export const dashboard: typeof english = {
  month: {
    previous: "Mes anterior",
    next: "Mes siguiente",
    choose: "Elige un mes",
    label: "Mes: %{month}",
    previousYear: "Año anterior",
    nextYear: "Año posterior",
    current: "Este mes",
  },
  spent: "Gasto total",
  spentSoFar: "Gastado hasta hoy",
  change: {
    more: "%{percentage} más que en %{month}",
    less: "%{percentage} menos que en %{month}",
    same: "Casi igual que en %{month}",
  },
  actions: {
    scan: "Escanear",
  },
  drafts: {
    title: {
      one: "%{count} borrador pendiente",
      other: "%{count} borradores pendientes",
    },
    message: "Los borradores cuentan al guardarlos.",
  },
  otherMonth: {
    title: "Guardado en %{month}",
  },
  categories: {
    title: "Por categoría",
    taxIncluded: "Impuestos incluidos",
  },
  trend: "Evolución en seis meses",
  recentlySaved: "Últimos guardados",
  latestInMonth: "Últimos de %{month}",
  seeAll: "Ver todo",
  empty: {
    title: "No hay gastos este mes",
    message: "Escanea un recibo para ver en qué se va tu dinero.",
  },
};
