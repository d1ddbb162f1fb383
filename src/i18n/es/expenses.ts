import type { expenses as english } from "@/src/i18n/en/expenses";

export const expenses: typeof english = {
  scan: "Escanear un recibo",
  export: "Exportar",
  search: "Buscar proveedor",
  layout: {
    label: "Vista",
    list: "Lista",
    grid: "Cuadrícula",
  },
  drafts: {
    title: "Borradores",
    unnamed: "Recibo nuevo",
    waiting: "Pendiente de lectura",
    held: "Supera el límite gratuito",
    rejected: "No se pudo leer",
  },
  filter: {
    title: "Filtrar",
    activeLabel: "Filtrar, activos: %{count}",
    active: "Filtros activos",
    categories: "Categorías",
    period: "Periodo",
    periods: {
      thisMonth: "Este mes",
      lastMonth: "Mes pasado",
      thisYear: "Este año",
      lastYear: "Año pasado",
    },
    from: "Desde",
    to: "Hasta",
    fromDay: "Desde el %{day}",
    toDay: "Hasta el %{day}",
    remove: "Quitar filtro: %{name}",
    clear: "Borrar",
    show: {
      one: "Mostrar %{count} gasto",
      other: "Mostrar %{count} gastos",
    },
  },
  selection: {
    start: "Seleccionar",
    end: "Salir de la selección",
    count: {
      one: "%{count} seleccionado",
      other: "%{count} seleccionados",
    },
    selectAll: "Todos",
    deselectAll: "Ninguno",
  },
  changeCategory: {
    title: "Cambiar categoría",
    confirm: {
      one: "Cambiar %{count} gasto",
      other: "Cambiar %{count} gastos",
    },
    draftsExcluded: "Los borradores no cambian. Eliges su categoría al revisarlos.",
    done: "Categoría cambiada",
  },
  delete: {
    title: {
      one: "¿Eliminar %{count} gasto?",
      other: "¿Eliminar %{count} gastos?",
    },
    message: {
      one: "También se eliminará su recibo. No se puede deshacer.",
      other: "También se eliminarán sus recibos. No se puede deshacer.",
    },
  },
  empty: {
    title: "Aún no hay gastos",
    message: "Escanea tu primer recibo y Plumslip rellenará los datos.",
  },
  noMatch: {
    title: "Ningún gasto coincide",
    message: "Revisa lo escrito o prueba con menos filtros.",
    clear: "Borrar búsqueda y filtros",
  },
};
